export { ThreadsScreen as default } from "@/components/advanced/messages/ThreadsScreen.component";
