export { StaffScreen as default } from "@/components/advanced/setup/StaffScreen.component";
