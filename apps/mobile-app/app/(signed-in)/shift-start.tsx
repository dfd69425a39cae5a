export { ShiftStartScreen as default } from "@/components/advanced/shifts/ShiftStartScreen.component";
