export { HomeScreen as default } from "@/components/advanced/shell/HomeScreen.component";
