export { AdminScreen as default } from "@/home";
