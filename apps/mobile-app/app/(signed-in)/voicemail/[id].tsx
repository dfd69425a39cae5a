export { RecordScreen as default } from "@/components/advanced/voice/RecordScreen.component";
