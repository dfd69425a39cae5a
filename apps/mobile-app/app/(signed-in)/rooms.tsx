export { RoomsScreen as default } from "@/components/advanced/nurse-call/patients/RoomsScreen.component";
