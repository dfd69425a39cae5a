export { AssignmentsScreen as default } from "@/components/advanced/roster/AssignmentsScreen.component";
