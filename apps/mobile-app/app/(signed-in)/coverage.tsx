export { CoverageScreen as default } from "@/components/advanced/shifts/coverage/CoverageScreen.component";
