export { SettingsScreen as default } from "@/components/advanced/accounts/SettingsScreen.component";
