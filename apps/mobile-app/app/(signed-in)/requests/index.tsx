export { RequestsScreen as default } from "@/components/advanced/nurse-call/RequestsScreen.component";
