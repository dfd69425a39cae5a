export { StaffImportScreen as default } from "@/components/advanced/setup/StaffImportScreen.component";
