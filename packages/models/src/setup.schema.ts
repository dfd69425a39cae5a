import { z } from "zod";
import { idSchema } from "./common.schema";
import { roomCodeSchema } from "./directory.schema";
import { importResultSchema } from "./import.schema";
import { MAX_RANGE_ROOMS, roomRangeSchema } from "./room-range";

export const MAX_STAFF_ROWS = 5000;
const BED_LETTERS = "ABCDEFGH";

/** Each bed of a shared room calls for itself. A code that ends in a letter already is one bed. */
function oneRoomPerBed(codes: string[], bedsEach: number): string[] {
  const letters = Array.from(BED_LETTERS.slice(0, bedsEach));
  const beds = codes.flatMap((code) =>
    bedsEach > 1 && /\d$/.test(code)
      ? letters.map((letter) => code + letter)
      : code
  );
  return [...new Map(beds.map((code) => [code.toUpperCase(), code])).values()];
}

export const newRoomsSchema = z
  .object({
    wardId: z.string("Choose a ward.").min(1, "Choose a ward.").pipe(idSchema),
    rooms: roomRangeSchema,
    bedsEach: z
      .int("Give a number of beds.")
      .min(1, "Give at least 1 bed.")
      .max(BED_LETTERS.length, `Give at most ${BED_LETTERS.length} beds.`)
      .default(1),
  })
  .transform(({ wardId, rooms, bedsEach }, context) => {
    const codes = oneRoomPerBed(rooms, bedsEach);
    const tooLong = codes.find(
      (code) => !roomCodeSchema.safeParse(code).success
    );
    const refuse = (message: string) =>
      context.addIssue({ code: "custom", path: ["rooms"], message });
    if (tooLong) refuse(`${tooLong} is longer than 8 characters.`);
    if (codes.length > MAX_RANGE_ROOMS)
      refuse(`Add at most ${MAX_RANGE_ROOMS} beds at a time.`);
    return { wardId, codes };
  });

const invitationSchema = z.object({
  displayName: z.string(),
  username: z.string(),
  /** The link is `/app/join#<joinCode>`. */
  joinCode: z.string(),
});
export type Invitation = z.output<typeof invitationSchema>;

export const invitationsSchema = z.object({
  invitations: z.array(invitationSchema),
});

export const staffImportResultSchema = importResultSchema.extend(
  invitationsSchema.shape
);

export const setupProgressSchema = z.object({
  hasAcceptedNurseCall: z.boolean(),
  /** Active users who have not chosen a password yet. */
  notJoinedIds: z.array(z.string()),
});
