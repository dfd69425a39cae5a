export { ChangeServerScreen as default } from "@/components/advanced/accounts/ChangeServerScreen.component";
