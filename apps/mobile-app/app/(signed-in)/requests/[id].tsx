export { RequestDetailScreen as default } from "@/components/advanced/requests/RequestDetailScreen.component";
