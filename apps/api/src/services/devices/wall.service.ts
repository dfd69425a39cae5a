import {
  compareNurseCalls,
  needsSomeone,
  type wallSchema,
} from "@nurse-call/models";
import type { z } from "zod";
import { unfinishedDuress } from "../../repositories/duress.repository";
import { unfinishedNurseCalls } from "../../repositories/nurse-call.repository";
import { uncoveredRooms } from "../../rules/shifts/coverage.rules";
import { isPrivate } from "../../rules/duress/duress-record";
import { publicPlaceOf, roomCodesByWard } from "../../rules/devices/wall.rules";
import { read, type Context, type KeyHolder } from "../engine/context";
import { presentNurseCall } from "../nurse-call/nurse-call.lifecycle";

export async function describeWall(
  context: Context<KeyHolder>
): Promise<z.input<typeof wallSchema>> {
  const scope = await read(context);
  const { db, siteId, world } = scope;
  const { directory } = world;
  const ward = directory.get("wards", context.caller.wardId);
  // A call from an unknown place could be from any ward, so every board shows it.
  const belongs = ({ wardId }: { wardId: string | null }) =>
    !ward || wardId === null || wardId === ward.id;

  const calls = (await unfinishedNurseCalls(db, siteId))
    .filter(belongs)
    .map((call) => ({
      ...presentNurseCall(call, world),
      createdAt: call.createdAt,
    }))
    .sort(
      (a, b) =>
        Number(needsSomeone(b)) - Number(needsSomeone(a)) ||
        compareNurseCalls(a, b)
    );
  const duress = (await unfinishedDuress(db, siteId)).filter(
    (event) => !isPrivate(event)
  );

  return {
    title: ward?.name ?? directory.site.name,
    wholeSite: !ward,
    timeZone: directory.site.timeZone,
    serverTime: world.now,
    calls,
    duress: duress.map((event) => ({
      ...event,
      ...publicPlaceOf(event, directory),
    })),
    uncovered: roomCodesByWard(
      uncoveredRooms(scope).filter(belongs),
      directory
    ),
  };
}
