export { ContactsScreen as default } from "@/components/advanced/voice/ContactsScreen.component";
