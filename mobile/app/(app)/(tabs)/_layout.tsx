export { RoleTabs as default } from "@/navigation";
