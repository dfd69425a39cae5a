export { SetupScreen as default } from "@/components/advanced/directory/SetupScreen.component";
