import { newSiteSchema } from "@nurse-call/models";
import { Command } from "commander";
import { createSite } from "../services/site.service";
import { chosenDatabase, dataOption } from "./options";
import { withEngine } from "./with-engine";

export const initCommand = new Command("init")
  .requiredOption("--site <name>")
  .requiredOption("--time-zone <zone>")
  .requiredOption("--admin <username>")
  .addOption(dataOption())
  .action(
    async (o: {
      site: string;
      timeZone: string;
      admin: string;
      data: string;
    }) => {
      const site = newSiteSchema.parse({
        siteName: o.site,
        timeZone: o.timeZone,
        username: o.admin,
        displayName: o.admin,
        password: process.env.NURSE_CALL_ADMIN_PASSWORD,
      });
      await withEngine(chosenDatabase(o.data), (engine) =>
        createSite(engine, site, () => Promise.resolve())
      );
    }
  );
