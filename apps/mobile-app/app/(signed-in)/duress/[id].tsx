export { DuressDetailScreen as default } from "@/components/advanced/duress/DuressDetailScreen.component";
