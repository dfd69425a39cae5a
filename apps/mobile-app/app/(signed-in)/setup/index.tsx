export { SetupScreen as default } from "@/components/advanced/setup/SetupScreen.component";
