export { MyShiftsScreen as default } from "@/components/advanced/shifts/MyShiftsScreen.component";
