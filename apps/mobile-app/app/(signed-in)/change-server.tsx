export { ChangeServerScreen as default } from "@/components/advanced/server/ChangeServerScreen.component";
