export { CallPointsScreen as default } from "@/components/advanced/setup/DevicesScreen.component";
