/**
 * What was ticked and unticked, so that a save leaves a colleague's changes alone.
 * `known` is what the sheet opened on, and each earlier try, which the server may hold.
 */
export function roomTicks(chosen: string[], known: string[][]) {
  return {
    addRoomIds: chosen.filter((id) => known.some((ids) => !ids.includes(id))),
    removeRoomIds: [...new Set(known.flat())].filter(
      (id) => !chosen.includes(id)
    ),
  };
}
