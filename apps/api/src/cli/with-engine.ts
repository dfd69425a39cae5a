import { openDatabase, type DatabaseLocation } from "../db/database";
import { migrate } from "../db/migrate";
import { systemClock } from "../lib/clock";
import { createLogger } from "../lib/log";
import { Switchboard } from "../realtime/switchboard";
import { Engine } from "../services/engine/engine";
import { retarget } from "../services/retarget.service";

export async function withEngine<Result>(
  location: DatabaseLocation,
  work: (engine: Engine) => Promise<Result>
): Promise<Result> {
  const database = openDatabase(location, () => undefined);
  try {
    await migrate(database);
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
