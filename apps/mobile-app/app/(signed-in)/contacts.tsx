export { ContactsScreen as default } from "@/components/advanced/calls/ContactsScreen.component";
