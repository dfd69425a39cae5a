import { onDemand } from "@/components/advanced/shell/OnDemand.component";

export default onDemand("CoverageScreen", "roster.coverage.title");
