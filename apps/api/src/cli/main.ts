#!/usr/bin/env node
import { Command } from "commander";
import { version } from "../lib/version";
import { backupCommand, restoreCommand } from "./backup.command";
import { demoCommand } from "./demo.command";
import { initCommand } from "./init.command";
import { recoverCommand } from "./recover.command";
import { serveCommand } from "./serve.command";

// Whatever a command makes holds patient data or keys, so only its owner may read it.
process.umask(0o077);

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const reasons: unknown[] =
    error instanceof AggregateError ? error.errors : [error.cause];
  return [error.message, ...reasons.filter(Boolean).map(explain)]
    .filter(Boolean)
    .join("\n");
}

const program = new Command("nurse-call")
  .description("Nurse call, duress and staff communication")
  .version(version)
  .addCommand(serveCommand)
  .addCommand(demoCommand)
  .addCommand(initCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(recoverCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
