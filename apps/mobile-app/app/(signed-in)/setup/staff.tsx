import { onDemand } from "@/components/advanced/shell/OnDemand.component";

export default onDemand("StaffScreen", "setup.title");
