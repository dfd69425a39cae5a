export { FirstRunScreen as default } from "@/components/advanced/accounts/FirstRunScreen.component";
