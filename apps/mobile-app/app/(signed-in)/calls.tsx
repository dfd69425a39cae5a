export { CallsScreen as default } from "@/components/advanced/voice/VoiceCallsScreen.component";
