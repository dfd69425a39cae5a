import pino, { type DestinationStream, type Logger } from "pino";

const DEEPEST_CAUSE = 3;

/** PostgreSQL quotes the row in `detail`, and parsers quote their input in the message. */
function quotesData(error: Error): boolean {
  const isBadValue =
    "severity" in error && "code" in error && /^22/.test(String(error.code));
  return (
    isBadValue || ["SyntaxError", "ZodError", "$ZodError"].includes(error.name)
  );
}

/** Keeps what locates a fault, and nothing that could hold a record's content. */
function describeError(error: unknown, depth = 0): object {
  if (typeof error !== "object" || error === null)
    return { type: typeof error };
  const failure = error as Error & { code?: unknown };
  const { name, message, code, cause, stack = "" } = failure;
  return {
    type: name,
    code,
    message: quotesData(failure) ? "(withheld)" : message,
    stack: stack
      .replace(message, "")
      .split("\n")
      .filter((line) => line.startsWith("    at "))
      .map((line) => line.trim()),
    ...(cause !== undefined &&
      depth < DEEPEST_CAUSE && { cause: describeError(cause, depth + 1) }),
  };
}

/** One JSON object a line, on standard error. Log an error as `err`. */
export function createLogger(
  level = "info",
  // A log that can no longer be written must not stop the alerts.
  destination: DestinationStream = process.stderr.on("error", () => undefined)
): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: (error: unknown) => describeError(error) },
    },
    destination
  );
}
