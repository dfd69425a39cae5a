import { Command } from "commander";
import { backUp, restore } from "../db/backup";
import { dataOption } from "./options";

function requireEmbeddedStore(tool: string): void {
  if (process.env.DATABASE_URL)
    throw new Error(
      `DATABASE_URL is set, so the data is in PostgreSQL. Use ${tool} instead.`
    );
}

export const backupCommand = new Command("backup")
  .description("copy the embedded store to a new file, also while it serves")
  .argument("<file>")
  .addOption(dataOption())
  .action((file: string, { data }: { data: string }) => {
    requireEmbeddedStore("pg_dump");
    backUp(data, file);
    console.log(`Backed up to ${file}.`);
  });

export const restoreCommand = new Command("restore")
  .description("put a backup into a folder that holds no data")
  .argument("<file>")
  .addOption(dataOption())
  .action((file: string, { data }: { data: string }) => {
    requireEmbeddedStore("pg_restore");
    restore(file, data);
    console.log(`Restored into ${data}.`);
  });
