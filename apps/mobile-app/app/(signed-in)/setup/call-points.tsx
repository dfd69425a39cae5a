export { CallPointsScreen as default } from "@/components/advanced/devices/DevicesScreen.component";
