import { z } from "zod";
import { idSchema } from "./common.schema";
import { roomCodeSchema } from "./directory.schema";
import { MAX_RANGE_ROOMS, roomRangeSchema } from "./room-range";
import { coded } from "./phrases/phrase";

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
    wardId: z
      .string(coded("field.ward_choice"))
      .min(1, coded("field.ward_choice"))
      .pipe(idSchema),
    rooms: roomRangeSchema,
    bedsEach: z
      .int(coded("field.beds_not_number"))
      .min(1, coded("field.beds_too_few"))
      .max(
        BED_LETTERS.length,
        coded("field.beds_too_many", { count: BED_LETTERS.length })
      )
      .default(1),
  })
  .transform(({ wardId, rooms, bedsEach }, context) => {
    const codes = oneRoomPerBed(rooms, bedsEach);
    const tooLong = codes.find(
      (code) => !roomCodeSchema.safeParse(code).success
    );
    const refuse = (message: string) =>
      context.addIssue({ code: "custom", path: ["rooms"], message });
    if (tooLong) refuse(coded("field.bed_code_too_long", { room: tooLong }));
    if (codes.length > MAX_RANGE_ROOMS)
      refuse(coded("field.beds_too_many_at_once", { count: MAX_RANGE_ROOMS }));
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

export const setupProgressSchema = z.object({
  hasAcceptedNurseCall: z.boolean(),
  /** Active users who have not chosen a password yet. */
  notJoinedIds: z.array(z.string()),
});
