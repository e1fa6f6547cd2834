export { EraseAccountScreen as default } from "@/account";
