export { RoomsScreen as default } from "@/components/advanced/rooms/RoomsScreen.component";
