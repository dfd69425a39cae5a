import { onDemand } from "@/components/advanced/shell/OnDemand.component";

export default onDemand("RoutingPreviewScreen", "roster.preview.title");
