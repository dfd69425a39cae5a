import type { Phrase, RowNote } from "@nurse-call/models";

export type Place = Omit<RowNote, "phrase">;

/** A grid's row has many cells, and says each thing once. */
export class RowNoteList {
  readonly all: RowNote[] = [];
  readonly #said = new Set<string>();

  add(place: Place, phrase: Phrase): void {
    const key = [
      place.sheet,
      place.row,
      phrase.code,
      ...Object.values(phrase.values),
    ].join("\n");
    if (this.#said.has(key)) return;
    this.#said.add(key);
    this.all.push({ ...place, phrase });
  }
}
