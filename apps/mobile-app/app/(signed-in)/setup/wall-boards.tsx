export { WallBoardsScreen as default } from "@/components/advanced/setup/DevicesScreen.component";
