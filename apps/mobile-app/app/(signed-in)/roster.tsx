export { RosterScreen as default } from "@/components/advanced/roster/RosterScreen.component";
