import { randomUUID } from "node:crypto";
import {
  readServerState,
  writeServerState,
} from "../../repositories/server-state.repository";
import type { Engine } from "../engine/engine";

/** While no node was serving, the store may have been restored by any means. A new run tells the screens. */
export function beginRun({ db }: Engine): Promise<void> {
  return writeServerState(db, { runId: randomUUID() });
}

export async function currentRunId({ db }: Engine): Promise<string> {
  return (await readServerState(db)).runId;
}
