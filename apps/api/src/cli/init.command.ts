import { newSiteSchema } from "@nurse-call/models";
import { Command } from "commander";
import { createSite } from "../services/directory/site.service";
import { checkedBy, chosenDatabase, dataOption } from "./options";
import { chooseAdminPassword } from "./password";
import { withEngine } from "./with-engine";

interface InitOptions {
  site: string;
  timeZone: string;
  admin: string;
  data: string;
}

const fields = newSiteSchema.shape;

export const initCommand = new Command("init")
  .description("create a site and its administrator")
  .requiredOption(
    "--site <name>",
    "the site's name",
    checkedBy(fields.siteName)
  )
  .requiredOption(
    "--time-zone <zone>",
    "such as Europe/London",
    checkedBy(fields.timeZone)
  )
  .requiredOption(
    "--admin <username>",
    "the administrator's username",
    checkedBy(fields.username)
  )
  .addOption(dataOption())
  .action(async ({ site, timeZone, admin, data }: InitOptions) => {
    const input = {
      siteName: site,
      timeZone,
      username: admin,
      displayName: admin,
      password: await chooseAdminPassword(),
    };
    await withEngine(chosenDatabase(data), (engine) =>
      createSite(engine, input, () => Promise.resolve())
    );
    console.log(`Created ${site}. Sign in as ${admin} to set it up.`);
  });
