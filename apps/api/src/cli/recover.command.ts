import { Command } from "commander";
import { requireStoreIn } from "../db/data-folder";
import { recoverAdministrator } from "../services/accounts/recovery.service";
import { chosenDatabase, dataOption } from "./options";
import { chooseAdminPassword } from "./password";
import { withEngine } from "./with-engine";

export const recoverCommand = new Command("recover")
  .description("give a locked-out administrator a new password")
  .requiredOption("--admin <username>", "the administrator's username")
  .addOption(dataOption())
  .action(async ({ admin, data }: { admin: string; data: string }) => {
    if (!process.env.DATABASE_URL) requireStoreIn(data);
    await withEngine(chosenDatabase(data), (engine) =>
      recoverAdministrator(engine, admin, chooseAdminPassword)
    );
    console.log(`${admin} has the new password, and their sign-ins are ended.`);
  });
