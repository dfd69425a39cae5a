export { ShiftPatternsScreen as default } from "@/components/advanced/setup/ShiftPatternsScreen.component";
