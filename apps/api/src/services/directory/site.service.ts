import {
  DEFAULT_SITE_SETTINGS,
  type NewSite,
  type Site,
  type SiteChange,
} from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import { hashPassword } from "../../lib/secrets";
import { savePasswordHash } from "../../repositories/credential.repository";
import {
  insertSite,
  updateSite,
} from "../../repositories/directory.repository";
import { Directory, type SiteRecord } from "../../rules/engine/directory";
import { notFound } from "../../rules/refusal";
import { addRecord, changedFields } from "./directory-records";
import { read, write, type Context } from "../engine/context";
import type { Engine } from "../engine/engine";
import { address } from "../engine/ports";
import type { Tx } from "../engine/transaction";
import { addUser } from "../accounts/user.service";

// Each runs half an hour into the next, for handover.
const FIRST_SHIFTS = [
  { name: "Day", startTime: "07:00", endTime: "15:30" },
  { name: "Evening", startTime: "15:00", endTime: "21:30" },
  { name: "Night", startTime: "21:00", endTime: "07:30" },
];

export function presentSite({
  id,
  name,
  timeZone,
  settings,
}: SiteRecord): Site {
  return { id, name, timeZone, ...settings };
}

/** Makes a site with its administrator. `finish` runs in the same transaction. */
export async function createSite<Result>(
  engine: Engine,
  input: NewSite,
  finish: (tx: Tx, adminId: string) => Promise<Result>
): Promise<Result> {
  const { siteName: name, timeZone, username, displayName, password } = input;
  const hash = await hashPassword(password);
  const site: SiteRecord = {
    id: randomUUID(),
    name,
    timeZone,
    settings: DEFAULT_SITE_SETTINGS,
    active: true,
  };
  return engine.transact(
    site.id,
    async (tx) => {
      tx.audit("site", site.id, "created", { name, timeZone });
      const admin = await addUser(tx, { username, displayName, isAdmin: true });
      await savePasswordHash(tx.db, admin.id, hash);
      for (const shift of FIRST_SHIFTS) await addRecord(tx, "shifts", shift);
      await addRecord(tx, "assignments", {
        label: "Float",
        roomIds: [],
        roleIds: [],
        wardId: null,
        wholeWard: false,
      });
      return finish(tx, admin.id);
    },
    (db) => insertSite(db, site)
  );
}

function requireOwnSite({ caller }: Context, id: string): void {
  if (id !== caller.siteId) throw notFound("site");
}

export async function getSite(context: Context, id: string): Promise<Site> {
  requireOwnSite(context, id);
  return presentSite((await read(context)).world.directory.site);
}

export function changeSite(
  context: Context,
  id: string,
  change: SiteChange
): Promise<Site> {
  requireOwnSite(context, id);
  return write(
    context,
    async (tx) => {
      const { site: before, lists } = tx.world.directory;
      const {
        name = before.name,
        timeZone = before.timeZone,
        ...settings
      } = change;
      const merged = (
        key: "escalateAfterSec" | "deliverWithinSec" | "completeWithinSec"
      ) => ({ ...before.settings[key], ...change[key] });
      const after: SiteRecord = {
        ...before,
        name,
        timeZone,
        settings: {
          ...before.settings,
          ...settings,
          escalateAfterSec: merged("escalateAfterSec"),
          deliverWithinSec: merged("deliverWithinSec"),
          completeWithinSec: merged("completeWithinSec"),
        },
      };
      await updateSite(tx.db, after);
      tx.noteDirectory(new Directory(after, lists));
      tx.audit(
        "site",
        id,
        "updated",
        changedFields(presentSite(before), presentSite(after))
      );
      tx.markStale("directory", [address.staff(id)]);
      return id;
    },
    ({ world }) => presentSite(world.directory.site)
  );
}
