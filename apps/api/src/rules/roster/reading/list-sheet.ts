import { remembered } from "../../remembered";
import { columnsOf, guessListColumns } from "./roster-columns";
import { isTimeOff } from "./roster-words";
import {
  bannerOf,
  fieldPicker,
  titleAbove,
  type SheetShape,
  type SheetSource,
  type Slot,
} from "./sheet-shape";

/** One shift in each row. `headerAt` is -1 for a list with no header. */
export function listShape(source: SheetSource, headerAt: number): SheetShape {
  const header = source.rows[headerAt] ?? [];
  const body = source.rows.slice(headerAt + 1);
  const columns = columnsOf(header, body);
  const title = titleAbove(source, headerAt);
  guessListColumns(columns, source.site);

  const read: SheetShape["read"] = (calendar) => {
    const pick = fieldPicker(columns);
    const ignored = columns.filter(({ field }) => field === "ignored");
    const used = columns.filter(({ field }) => field !== "ignored");
    const isRemark = remembered((text) => text.length > 3 && isTimeOff(text));
    const slots = body.flatMap((cells, index): Slot[] => {
      const row = headerAt + index + 2;
      // A long table may repeat its header on each page.
      const isData =
        used.some(({ at }) => cells[at]) &&
        used.some(({ at }) => (cells[at] ?? "") !== (header[at] ?? ""));
      if (!isData) return [];
      const aside = bannerOf(cells);
      if (aside) return [{ row, aside }];
      const remark = ignored.map(({ at }) => cells[at] ?? "").find(isRemark);
      return [{ row, ...pick(cells), remark }];
    });
    const dates = slots.map(({ date = "" }) => date);
    for (const [at, date] of calendar.complete(dates, title, false).entries()) {
      const slot = slots[at];
      if (slot && date) slot.date = date;
    }
    return { slots, days: [], people: [] };
  };
  return { layout: "list", headerRow: headerAt + 1, title, columns, read };
}
