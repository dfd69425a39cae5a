export { FirstRunScreen as default } from "@/components/advanced/joining/FirstRunScreen.component";
