export { ServerScreen as default } from "@/components/advanced/server/ServerScreen.component";
