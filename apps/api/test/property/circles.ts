// Written from the rules, with none of the server's own targeting code.

export const CIRCLES = ["holders", "leads", "ward", "shift", "signedIn"];

/** Who is in each circle of a call at an instant, from the shifts as the API lists them. */
export function circlesAt(ward, shifts, call, at) {
  const running = shifts.filter(({ endsAt }) => Date.parse(endsAt) > at);
  const resting = running.filter(
    ({ breakEndsAt }) => Date.parse(breakEndsAt) > at
  );
  const ids = (list) => list.map(({ userId }) => userId);
  const isFree = (id) =>
    ids(running).includes(id) && !ids(resting).includes(id);
  const wardRooms = Object.values(ward.rooms)
    .filter(({ wardId }) => wardId === call.wardId)
    .map(({ id }) => id);

  const own = ids(
    running.filter(({ roomIds }) => roomIds.includes(call.roomId))
  );
  const covers = resting
    .filter(({ userId }) => own.includes(userId))
    .map(({ coverUserId }) => coverUserId);
  const lee = ward.people.lee.id;
  const isInWard = ({ roomIds, wardId }) =>
    wardId === call.wardId || roomIds.some((id) => wardRooms.includes(id));
  const leeShifts = running.filter(({ userId }) => userId === lee);
  const leeFloats = leeShifts.every(
    ({ roomIds, wardId }) => !wardId && roomIds.length === 0
  );
  return {
    isFree,
    wardLeads: leeFloats || leeShifts.some(isInWard) ? ids(leeShifts) : [],
    holders: [...own, ...covers.filter(isFree)],
    leads: ids(running).filter((id) => id === lee),
    ward: ids(running.filter(isInWard)),
    shift: ids(running),
    signedIn: [ward.admin, ...Object.values(ward.people)]
      .filter(({ token }) => token)
      .map(({ id }) => id),
  };
}
