import { onDemand } from "@/components/advanced/shell/OnDemand.component";

export default onDemand("ReportsScreen", "reports.title");
