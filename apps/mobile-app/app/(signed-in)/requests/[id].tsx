export { RequestDetailScreen as default } from "@/components/advanced/nurse-call/RequestDetailScreen.component";
