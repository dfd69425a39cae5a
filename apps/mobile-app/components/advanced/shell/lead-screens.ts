// One download in a browser. A screen that is also imported elsewhere joins what every carer loads.
export { StaffImportScreen } from "@/components/advanced/accounts/staff/StaffImportScreen.component";
export { StaffScreen } from "@/components/advanced/accounts/staff/StaffScreen.component";
export {
  CallPointsScreen,
  WallBoardsScreen,
} from "@/components/advanced/devices/DevicesScreen.component";
export { RolesScreen } from "@/components/advanced/directory/RolesScreen.component";
export { RoomSetupScreen } from "@/components/advanced/directory/RoomSetupScreen.component";
export { SetupScreen } from "@/components/advanced/directory/SetupScreen.component";
export { ShiftPatternsScreen } from "@/components/advanced/directory/ShiftPatternsScreen.component";
export { SiteScreen } from "@/components/advanced/directory/SiteScreen.component";
export { WardsScreen } from "@/components/advanced/directory/WardsScreen.component";
export { BoardScreen } from "@/components/advanced/nurse-call/board/BoardScreen.component";
export { ReportsScreen } from "@/components/advanced/reports/ReportsScreen.component";
export { AssignmentsScreen } from "@/components/advanced/roster/AssignmentsScreen.component";
export { RosterImportScreen } from "@/components/advanced/roster/RosterImportScreen.component";
export { RosterScreen } from "@/components/advanced/roster/RosterScreen.component";
export { CoverageScreen } from "@/components/advanced/shifts/coverage/CoverageScreen.component";
export { RoutingPreviewScreen } from "@/components/advanced/shifts/coverage/RoutingPreviewScreen.component";
