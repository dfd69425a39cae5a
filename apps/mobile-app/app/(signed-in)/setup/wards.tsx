export { WardsScreen as default } from "@/components/advanced/directory/WardsScreen.component";
