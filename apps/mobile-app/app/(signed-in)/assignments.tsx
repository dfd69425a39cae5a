export { AssignmentsScreen as default } from "@/components/advanced/assignments/AssignmentsScreen.component";
