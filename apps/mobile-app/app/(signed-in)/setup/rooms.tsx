export { RoomSetupScreen as default } from "@/components/advanced/directory/RoomSetupScreen.component";
