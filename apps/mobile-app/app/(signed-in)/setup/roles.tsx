import { onDemand } from "@/components/advanced/shell/OnDemand.component";

export default onDemand("RolesScreen", "setup.title");
