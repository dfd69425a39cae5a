import { startPostgres } from "../apps/api/test/support/postgres-cluster";
import { announce, tryNpm } from "./run.js";

const cluster = await startPostgres();
// Ctrl-C ends the tests; this process stays to remove the cluster.
process.on("SIGINT", () => {});
process.env.TEST_DATABASE_URL = cluster.url;

announce("The API's tests on PostgreSQL");
const passed = tryNpm([
  "test",
  "--workspace=@nurse-call/api",
  "--",
  ...process.argv.slice(2),
]);
await cluster.remove();
process.exitCode = passed ? 0 : 1;
