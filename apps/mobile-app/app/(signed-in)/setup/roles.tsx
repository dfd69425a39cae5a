export { RolesScreen as default } from "@/components/advanced/setup/RolesScreen.component";
