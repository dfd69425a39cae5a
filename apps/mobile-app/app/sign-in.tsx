export { SignInScreen as default } from "@/components/advanced/accounts/SignInScreen.component";
