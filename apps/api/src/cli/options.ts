import { InvalidArgumentError, Option } from "commander";
import { locateDatabase, type DatabaseLocation } from "../db/database";

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError("A port is a number from 0 to 65535.");
  return Number(text);
}

export function portOption(): Option {
  return new Option("--port <number>", "the port to listen on")
    .default(8080)
    .argParser(parsePort);
}

export function dataOption(): Option {
  return new Option("--data <folder>", "the data folder")
    .env("NURSE_CALL_DATA")
    .default("data");
}

export function chosenDatabase(dataDir: string): DatabaseLocation {
  return locateDatabase(dataDir, process.env.DATABASE_URL);
}
