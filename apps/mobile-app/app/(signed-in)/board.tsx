import { onDemand } from "@/components/advanced/shell/OnDemand.component";

export default onDemand("BoardScreen", "requests.board.title");
