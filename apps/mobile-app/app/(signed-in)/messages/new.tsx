export { NewMessageScreen as default } from "@/components/advanced/messages/NewMessageScreen.component";
