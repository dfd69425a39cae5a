export { RoomSetupScreen as default } from "@/components/advanced/setup/RoomSetupScreen.component";
