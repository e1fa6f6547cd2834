export { NotificationsScreen as default } from "@/feed";
