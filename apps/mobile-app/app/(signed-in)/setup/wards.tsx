export { WardsScreen as default } from "@/components/advanced/setup/WardsScreen.component";
