export { SignedInArea as default } from "@/navigation";
