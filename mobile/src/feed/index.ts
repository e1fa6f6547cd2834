export { Bell } from "./components/Bell";
export { NewsList } from "./components/NewsList";
export { PagedNews } from "./components/NewsPages";
export { NotificationSettingsScreen } from "./components/NotificationSettingsScreen";
export { NotificationsScreen } from "./components/NotificationsScreen";
export { useNotificationToasts } from "./use-notification-toasts";
