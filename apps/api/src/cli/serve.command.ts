import { Command } from "commander";
import { offerFirstRun } from "../services/auth.service";
import { chosenDatabase, dataOption, portOption } from "./options";
import { serveUntilStopped } from "./run-server";

export const serveCommand = new Command("serve")
  .description("run the API and both web apps")
  .addOption(portOption())
  .option("--host <address>", "the address to listen on", "127.0.0.1")
  .addOption(dataOption())
  .action(
    ({ port, host, data }: { port: number; host: string; data: string }) =>
      serveUntilStopped(
        { location: chosenDatabase(data), host, port },
        async ({ url, engine }) => {
          console.log(`Nurse Call is at ${url}/app/`);
          const code = await offerFirstRun(engine);
          if (code) console.log(`Set it up at ${url}/app/first-run#${code}`);
          return undefined;
        }
      )
  );
