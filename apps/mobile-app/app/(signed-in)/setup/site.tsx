export { SiteScreen as default } from "@/components/advanced/directory/SiteScreen.component";
