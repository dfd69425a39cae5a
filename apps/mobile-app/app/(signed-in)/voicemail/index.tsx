export { VoicemailScreen as default } from "@/components/advanced/voicemail/VoicemailScreen.component";
