export { MissingPageScreen as default } from "@/navigation";
