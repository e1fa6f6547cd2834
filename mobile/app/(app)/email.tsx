export { EmailScreen as default } from "@/account";
