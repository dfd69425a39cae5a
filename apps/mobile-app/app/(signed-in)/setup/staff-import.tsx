export { StaffImportScreen as default } from "@/components/advanced/accounts/staff/StaffImportScreen.component";
