export { SignInScreen as default } from "@/components/advanced/sign-in/SignInScreen.component";
