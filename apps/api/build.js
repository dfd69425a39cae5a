import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { build } from "esbuild";

const source = join(import.meta.dirname, "src");
const root = join(import.meta.dirname, "../..");
const { dependencies } = JSON.parse(
  readFileSync(join(root, "package.json"), "utf8")
);

const workers = readdirSync(source, { recursive: true })
  .filter((file) => file.endsWith(".worker.ts"))
  .map((file) => ({ in: join(source, file), out: basename(file, ".ts") }));

await build({
  entryPoints: [{ in: join(source, "cli/main.ts"), out: "cli" }, ...workers],
  // The tests of real processes build a copy of their own.
  outdir: process.argv[2] ?? join(root, "dist"),
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  external: Object.keys(dependencies),
  banner: {
    // The bundled CommonJS libraries still require() Node's own modules.
    js: [
      'import { createRequire as createBundleRequire } from "node:module";',
      "const require = createBundleRequire(import.meta.url);",
    ].join("\n"),
  },
  logLevel: "info",
});
