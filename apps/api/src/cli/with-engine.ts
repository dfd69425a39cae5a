import { claimFolderOf } from "../db/data-folder";
import {
  openDatabase,
  type Database,
  type DatabaseLocation,
} from "../db/database";
import { migrate, needsMigrating } from "../db/migrate";
import { systemClock } from "../lib/clock";
import { createLogger } from "../lib/log";
import { Switchboard } from "../realtime/switchboard";
import { Engine } from "../services/engine/engine";
import { retarget } from "../services/alerting/retarget.service";

/** An older server that is still running must not have its tables changed under it. */
async function migrateUnlessServed(database: Database): Promise<void> {
  if (!(await needsMigrating(database))) return;
  const { location } = database;
  const release =
    location.dialect === "sqlite" ? claimFolderOf(location.file) : undefined;
  await migrate(database).finally(release);
}

/** An engine with no sockets and no timers, for a command that may run beside the server. */
export async function withEngine<Result>(
  location: DatabaseLocation,
  work: (engine: Engine) => Promise<Result>
): Promise<Result> {
  const database = openDatabase(location, () => undefined);
  try {
    await migrateUnlessServed(database);
    const nobody = new Switchboard(systemClock, systemClock);
    return await work(
      new Engine({
        database,
        clock: systemClock,
        log: createLogger("error"),
        presence: nobody,
        publisher: nobody,
        retarget,
      })
    );
  } finally {
    await database.db.destroy();
  }
}
