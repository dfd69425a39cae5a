import { onDemand } from "@/components/advanced/shell/OnDemand.component";

export default onDemand("RoomSetupScreen", "setup.title");
