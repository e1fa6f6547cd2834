export { NotificationSettingsScreen as default } from "@/feed";
