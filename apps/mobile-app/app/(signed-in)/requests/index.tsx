export { RequestsScreen as default } from "@/components/advanced/requests/RequestsScreen.component";
