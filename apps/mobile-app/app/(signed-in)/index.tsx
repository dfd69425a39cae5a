export { HomeScreen as default } from "@/components/advanced/home/HomeScreen.component";
