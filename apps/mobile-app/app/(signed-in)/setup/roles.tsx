export { RolesScreen as default } from "@/components/advanced/directory/RolesScreen.component";
