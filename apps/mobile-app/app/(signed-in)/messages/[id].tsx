export { ThreadScreen as default } from "@/components/advanced/messages/ThreadScreen.component";
