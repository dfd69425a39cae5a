export { StaffScreen as default } from "@/components/advanced/accounts/staff/StaffScreen.component";
