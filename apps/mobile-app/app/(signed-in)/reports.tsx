export { ReportsScreen as default } from "@/components/advanced/reports/ReportsScreen.component";
