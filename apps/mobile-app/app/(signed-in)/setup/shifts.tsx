export { ShiftPatternsScreen as default } from "@/components/advanced/directory/ShiftPatternsScreen.component";
