export { SettingsScreen as default } from "@/components/advanced/settings/SettingsScreen.component";
