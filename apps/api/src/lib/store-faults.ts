// A quota or a file size limit reaches SQLite as a failed write.
const OUT_OF_SPACE = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/;
// The network, SQLite locked or read-only, then PostgreSQL starting, stopping, read-only or out of connections.
const UNAVAILABLE =
  /^(E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)|SQLITE_(BUSY|READONLY|IOERR)\w*|08...|57P0.|25P03|25006|53300)$/;
// The driver gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|Client .* not queryable|timeout exceeded when trying to connect)/;

function codeOf(error: unknown): string {
  return (error as { code?: string } | undefined)?.code ?? "";
}

export function isOutOfSpace(error: unknown): boolean {
  return OUT_OF_SPACE.test(codeOf(error));
}

export function isUnavailable(error: Error): boolean {
  return UNAVAILABLE.test(codeOf(error)) || CONNECTION_LOST.test(error.message);
}

export function isUniqueViolation(error: unknown): boolean {
  return ["23505", "SQLITE_CONSTRAINT_UNIQUE"].includes(codeOf(error));
}
