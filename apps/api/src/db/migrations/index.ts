import type { Kysely } from "kysely";
import type { DialectName } from "../dialect";
import { createCore } from "./001-core.migration";
import { createTalk } from "./002-talk.migration";
import { createReportIndexes } from "./003-reports.migration";
import { createOperations } from "./004-operations.migration";
import { createRoster } from "./005-roster.migration";
import { addNeeds } from "./006-needs.migration";
import { retireDeviceKeys } from "./007-device-keys.migration";
import { addDuressPressTime } from "./008-duress-press.migration";
import { createServerState } from "./009-server-state.migration";
import { addDuressLocationParts } from "./010-duress-location.migration";
import { addDuties } from "./011-duties.migration";
import { createRosterEntries } from "./012-roster-entries.migration";
import { createRosterMatches } from "./013-roster-matches.migration";

/** Run in the order of their names. One that has been released is never edited. */
export const migrations: Record<
  string,
  (db: Kysely<unknown>, dialect: DialectName) => Promise<void>
> = {
  "001-core": createCore,
  "002-talk": createTalk,
  "003-reports": createReportIndexes,
  "004-operations": createOperations,
  "005-roster": createRoster,
  "006-needs": addNeeds,
  "007-device-keys": retireDeviceKeys,
  "008-duress-press": addDuressPressTime,
  "009-server-state": createServerState,
  "010-duress-location": addDuressLocationParts,
  "011-duties": addDuties,
  "012-roster-entries": createRosterEntries,
  "013-roster-matches": createRosterMatches,
};
