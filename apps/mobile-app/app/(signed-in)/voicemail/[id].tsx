export { RecordScreen as default } from "@/components/advanced/voicemail/RecordScreen.component";
