import type { Sounding } from "../../rules/engine/sounding";
import type { AlertPayload } from "./alerting";
import type { Scope, Tx } from "./transaction";

type DeliveryEvent = { type: "received" | "phonesLost"; userIds: string[] };

/** What delivery needs from each kind of thing that sounds until it is dealt with. */
export interface Alarm {
  /** Its record as it stands, for a phone that has just connected. */
  payloadOf(scope: Scope, id: string): Promise<AlertPayload>;
  unfinished(scope: Scope): Promise<{ id: string; routing: Sounding }[]>;
  change(tx: Tx, id: string, event: DeliveryEvent): Promise<void>;
  /** Routes again whatever this transaction's roster changes could affect. */
  reroute(tx: Tx): Promise<void>;
  /** An acknowledgement still counts once its round has ended for that person. */
  countsLateReceipts: boolean;
}
