import { Migrator, type Migration } from "kysely";
import type { Database } from "./database";
import { migrations } from "./migrations";

export async function migrate({ db, dialect }: Database): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, up]): [string, Migration] => [
      name,
      { up: (tx) => up(tx as Parameters<typeof up>[0], dialect) },
    ]
  );
  const provider = {
    getMigrations: () => Promise.resolve(Object.fromEntries(steps)),
  };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error)
    throw new Error("The database could not be brought up to date.", {
      cause: error,
    });
}
