export { VoicemailScreen as default } from "@/components/advanced/voice/VoicemailScreen.component";
