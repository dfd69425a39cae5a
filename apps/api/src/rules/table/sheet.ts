/** Rows and columns count from 0, and both ends are inside. */
export type CellRange = Record<"top" | "left" | "bottom" | "right", number>;

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  isHidden: boolean;
  rows: string[][];
  merges: CellRange[];
}

/** The rows as they look: a merged cell's text stands in each cell that it covers. */
export function rowsAsSeen({ rows, merges }: Sheet): string[][] {
  const seen = rows.map((cells) => [...cells]);
  for (const { top, left, bottom, right } of merges) {
    const text = rows[top]?.[left] ?? "";
    for (const cells of seen.slice(top, bottom + 1))
      // A row that only adds height to the one above stays empty.
      if (cells.some(Boolean)) cells.fill(text, left, right + 1);
  }
  return seen;
}

export function columnLetter(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}
