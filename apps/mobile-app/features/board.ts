import type { ComponentType } from "react";
import { FaultyCallPoints } from "@/components/advanced/board/BoardSummary.component";
import { UncoveredRooms } from "@/components/advanced/room-coverage/UncoveredRooms.component";

/** Above the board's wards. A card with nothing to say draws nothing. */
export const boardCards: ComponentType[] = [UncoveredRooms, FaultyCallPoints];
