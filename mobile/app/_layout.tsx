import "../global.css";

export { AppRoot as default } from "@/navigation";
