export { ServerScreen as default } from "@/components/advanced/accounts/ServerScreen.component";
