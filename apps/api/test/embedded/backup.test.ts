import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { backUp, restore } from "../../src/db/backup";
import { locateDatabase } from "../../src/db/database";
import { runCli } from "../support/cli-process";
import { Ledger } from "../support/ledger";
import { clips, dial, leaveVoicemail } from "../support/voice";
import { until } from "../support/until";
import { openWard } from "../support/ward";
import { withProcesses } from "../support/with-processes";

const newFolder = withProcesses();

test("a backup taken under writes restores every write before it, with voicemail and sign-ins", async () => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" }, { strict: false });
  const { ana, ben } = ward.people;
  await leaveVoicemail(ana, await dial(ana, "person", ben));
  const [file, restored] = [join(newFolder(), "night.sqlite"), newFolder()];

  const ledger = new Ledger([ana, ben]);
  let isBackedUp = false;
  const writing = ledger.write(() => isBackedUp);
  await until("writes flow", () => ledger.acknowledged.length >= 20);
  const before = [...ledger.acknowledged];
  const backup = await runCli([
    "backup",
    file,
    "--data",
    ward.database.dataDir,
  ]);
  isBackedUp = true;
  await writing;
  expect(backup.code).toBe(0);
  expect(ledger.acknowledged.length).toBeGreaterThan(before.length + 2);
  expect(statSync(file).mode & 0o777).toBe(0o600);

  expect((await runCli(["restore", file, "--data", restored])).code).toBe(0);
  ward.database.location = locateDatabase(restored);
  await ward.restart();
  await ledger.verify(ward.database.location, before);
  const [{ audioRef }] = await ben.list("/voicemail");
  expect((await ben.send("GET", audioRef)).bytes).toEqual(clips.webm);
  await expect(
    ward.server.engine.db.deleteFrom("auditEvents").execute()
  ).rejects.toThrow("never deleted");
});

test("backup and restore overwrite nothing, and a damaged backup restores nothing", async () => {
  const { dataDir, location } = (await openWard()).database;
  const folder = newFolder();
  const [file, target] = [join(folder, "whole"), join(folder, "restored")];
  backUp(dataDir, file);
  expect(() => backUp(dataDir, file)).toThrow("already exists");
  expect(() => backUp(dataDir, location.file)).toThrow("already exists");
  expect(() => backUp(target, join(folder, "none"))).toThrow(
    "There is no data"
  );
  expect(() => backUp(dataDir, join(target, "x"))).toThrow(
    "could not be written"
  );
  expect(() => restore(file, dataDir)).toThrow("already holds data");
  expect(readdirSync(folder)).toEqual(["whole"]);

  const whole = readFileSync(file);
  for (const damaged of [
    "",
    "not a database",
    whole.subarray(0, whole.length / 2),
    Buffer.from(whole).fill(0xff, 8192, 40_960),
  ]) {
    writeFileSync(file, damaged);
    expect(() => restore(file, target)).toThrow(
      "not a whole Nurse Call backup"
    );
  }
  expect(existsSync(target)).toBe(false);
});
