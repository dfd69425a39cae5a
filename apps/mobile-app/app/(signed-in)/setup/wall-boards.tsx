export { WallBoardsScreen as default } from "@/components/advanced/devices/DevicesScreen.component";
