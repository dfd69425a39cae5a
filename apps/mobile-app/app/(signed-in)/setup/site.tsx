import { onDemand } from "@/components/advanced/shell/OnDemand.component";

export default onDemand("SiteScreen", "setup.title");
