export { CallsScreen as default } from "@/components/advanced/calls/CallsScreen.component";
