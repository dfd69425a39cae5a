export { SiteScreen as default } from "@/components/advanced/setup/SiteScreen.component";
