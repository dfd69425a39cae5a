export { JoinScreen as default } from "@/components/advanced/accounts/JoinScreen.component";
