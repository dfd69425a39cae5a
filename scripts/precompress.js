// Writes .gz and .br beside each compressible file of a folder, for the server to send as they are.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|wav|webmanifest)$/;
const ENCODERS = {
  gz: promisify(zlib.gzip),
  br: promisify(zlib.brotliCompress),
};

async function precompress(file) {
  const content = await readFile(file);
  for (const [extension, encode] of Object.entries(ENCODERS)) {
    await writeFile(`${file}.${extension}`, await encode(content));
  }
}

const folder = process.argv[2];
const names = await readdir(folder, { recursive: true });
await Promise.all(
  names
    .filter((name) => COMPRESSIBLE.test(name))
    .map((name) => precompress(join(folder, name)))
);
