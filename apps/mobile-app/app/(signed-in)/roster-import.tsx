export { RosterImportScreen as default } from "@/components/advanced/roster/RosterImportScreen.component";
