import { firstProblem, inEnglish } from "@nurse-call/models";
import { InvalidArgumentError, Option } from "commander";
import type { z } from "zod";
import { locateDatabase, type DatabaseLocation } from "../db/database";

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError("A port is a number from 0 to 65535.");
  return Number(text);
}

/** Checks an option by the schema that the API uses for the same field. */
export function checkedBy<Value>(schema: z.ZodType<Value>) {
  return (text: string): Value => {
    const { success, data, error } = schema.safeParse(text);
    if (!success)
      throw new InvalidArgumentError(inEnglish(firstProblem(error)));
    return data;
  };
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
  const url = process.env.DATABASE_URL;
  if (url && !/^postgres(ql)?:\/\//.test(url))
    throw new Error("DATABASE_URL must start with postgres://.");
  return locateDatabase(dataDir, url);
}
