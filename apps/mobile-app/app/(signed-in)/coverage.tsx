export { CoverageScreen as default } from "@/components/advanced/room-coverage/CoverageScreen.component";
