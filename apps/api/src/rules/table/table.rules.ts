import { foldText } from "./fold-text";
import { invalid } from "../refusal";

const HEADER_WITHIN_ROWS = 50;

export type Columns<Key extends string = string> = Record<
  Key,
  { titles: readonly string[]; required?: boolean }
>;

export interface TableRow<Key extends string = string> {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Empty for a column that the file lacks. */
  cells: Record<Key, string>;
}

// A hint in brackets, as in "Start (24 h)", is no part of a title.
export const titleKey = (title: string) =>
  foldText(title.slice(0, 200)).replace(/\(.*\)|[^\p{Letter}\p{Number}]/gu, "");

/** Where a row has each column. Of two titles for one column, the one listed first wins. */
function positionsIn(cells: readonly string[], columns: Columns) {
  const keys = cells.map(titleKey);
  return Object.entries(columns).map(([key, { titles, required }]) => {
    const title = titles.find((one) => keys.includes(titleKey(one)));
    const at = title === undefined ? -1 : keys.indexOf(titleKey(title));
    const isRepeated = at >= 0 && keys.lastIndexOf(keys[at] ?? "") !== at;
    return { key, title: title ?? titles[0] ?? "", required, at, isRepeated };
  });
}

function possibleHeaders(grid: readonly string[][], columns: Columns) {
  return grid.slice(0, HEADER_WITHIN_ROWS).map((cells, index) => {
    const positions = positionsIn(cells, columns);
    const missing = positions.filter(({ required, at }) => required && at < 0);
    const found = positions.filter(({ at }) => at >= 0).length;
    return { grid, index, positions, missing, found };
  });
}

/** The rows under the header, which may stand below a title or on a later sheet. */
export function rowsUnderHeader(
  grids: readonly string[][][],
  columns: Columns
): TableRow[] {
  const headers = grids.flatMap((grid) =>
    possibleHeaders(grid, columns)
      .sort((a, b) => a.missing.length - b.missing.length || b.found - a.found)
      .slice(0, 1)
  );
  const [header, rival] = headers.sort(
    (a, b) => a.missing.length - b.missing.length
  );
  if (!header) throw invalid("file", "file.empty");
  const { grid, index, positions, missing } = header;
  if (missing.length > 0) {
    const titles = missing.map(({ title }) => title).join(", ");
    throw invalid("file", "file.missing_columns", { titles });
  }
  if (rival?.missing.length === 0 && rival.grid.length > rival.index + 1)
    throw invalid("file", "file.several_sheets");
  const repeated = positions.find(({ isRepeated }) => isRepeated);
  if (repeated)
    throw invalid("file", "file.repeated_column", {
      row: index + 1,
      title: repeated.title,
    });

  const pick = (cells: readonly string[] = []) =>
    positions.map(({ key, at }) => [key, cells[at] ?? ""] as const);
  const titles = pick(grid[index]);
  return grid.flatMap((cells, at) => {
    const picked = pick(cells);
    const isData =
      at > index &&
      picked.some(([, text]) => text !== "") &&
      // A long table may repeat its header on each page.
      picked.some(([, text], column) => text !== titles[column]?.[1]);
    return isData ? { row: at + 1, cells: Object.fromEntries(picked) } : [];
  });
}

export function countColumns(cells: string[], columns: Columns): number {
  return positionsIn(cells, columns).filter(({ at }) => at >= 0).length;
}
