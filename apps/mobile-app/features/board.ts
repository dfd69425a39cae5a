import type { ComponentType } from "react";
import { FaultyCallPoints } from "@/components/advanced/nurse-call/board/BoardSummary.component";
import { UncoveredRooms } from "@/components/advanced/shifts/coverage/UncoveredRooms.component";

/** Above the board's wards. A card with nothing to say draws nothing. */
export const boardCards: ComponentType[] = [UncoveredRooms, FaultyCallPoints];
