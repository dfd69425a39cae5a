import { z } from "zod";
import { phrase, type Phrase } from "./phrases/phrase";
import { translatePhrase, type Translator } from "./phrases/template";

/** A place with no words of ours in it. Nothing in either field means that it is unknown. */
export const locationPartsSchema = z.object({
  /** A ward with too many rooms to list has none. */
  wards: z.array(
    z.object({ wardName: z.string(), roomCodes: z.array(z.string()) })
  ),
  /** What the raiser typed, or the names of their ward and assignments. */
  text: z.string().nullable(),
});
export type LocationParts = z.output<typeof locationPartsSchema>;

/** "Ward B, room 12A, by the window", in whichever language `word` speaks. */
export function wordLocation(
  { wards, text }: LocationParts,
  word: (said: Phrase) => string
): string {
  const rooms = wards.map(({ wardName: ward, roomCodes }) => {
    const [room, another] = roomCodes;
    if (room === undefined) return ward;
    return word(
      another === undefined
        ? phrase("place.room", { ward, room })
        : phrase("place.rooms", { ward, rooms: roomCodes.join(", ") })
    );
  });
  return (
    [rooms.join("; "), text].filter(Boolean).join(", ") ||
    word(phrase("place.unknown"))
  );
}

export function translateLocation(
  translator: Translator,
  parts: LocationParts
): string {
  return wordLocation(
    parts,
    (said) => translatePhrase(translator, said) ?? said.code
  );
}
