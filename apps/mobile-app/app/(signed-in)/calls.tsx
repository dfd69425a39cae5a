export { VoiceCallsScreen as default } from "@/components/advanced/voice/VoiceCallsScreen.component";
