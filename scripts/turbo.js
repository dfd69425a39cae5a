import { announce, npm } from "./run.js";

const args = process.argv.slice(2);
announce(`turbo run ${args.join(" ")} (unchanged parts come from the cache)`);
npm(["exec", "--no", "--", "turbo", "run", "--output-logs=new-only", ...args]);
