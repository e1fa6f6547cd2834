export { NewsList, PagedNews } from "./components/NewsList";
export { NotificationSettingsScreen } from "./components/NotificationSettingsScreen";
export { NotificationsScreen } from "./components/NotificationsScreen";
export { useNotificationToasts } from "./hooks";
