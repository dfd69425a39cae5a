import { DAY_MS, MINUTE_MS, phrase } from "@nurse-call/models";
import { detect } from "chardet";
import { unzipSync } from "fflate";
import iconv from "iconv-lite";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/universal";
import { invalid, Refusal } from "../../rules/refusal";
import type { Sheet } from "../../rules/table/sheet";
import { workbookLayout } from "./workbook-layout";

const MAX_UNPACKED_MEGABYTES = 100;
const FIRST_REAL_DATE = Date.UTC(1905, 0);
const DAY_ZERO = Date.UTC(1899, 11, 30);

const asText = (rows: unknown[][]) => rows.map((row) => row.map(cellText));

/** A workbook's dates and times have no zone. They become `2027-01-06`, `07:30` or both. */
function cellText(cell: unknown): string {
  if (typeof cell === "string") return cell.trim();
  if (typeof cell === "number" || typeof cell === "boolean")
    return String(cell);
  if (!(cell instanceof Date)) return "";
  const at = Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS;
  const [date = "", time = ""] = new Date(at)
    .toISOString()
    .slice(0, 16)
    .split("T");
  // 7.30 typed into a time cell is stored as seven days and a bit.
  const days = (at - DAY_ZERO) / DAY_MS;
  if (at < FIRST_REAL_DATE) return days < 2 ? time : days.toFixed(2);
  return time === "00:00" ? date : `${date} ${time}`;
}

async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  let unpacked = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > MAX_UNPACKED_MEGABYTES * 1024 * 1024)
    throw new Refusal(
      413,
      "too_large",
      phrase("file.unpacks_too_large", { megabytes: MAX_UNPACKED_MEGABYTES })
    );
  const sheets = await readWorkbook(new Uint8Array(bytes).buffer);
  const layout = workbookLayout(bytes);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: asText(data),
    ...(layout.get(sheet) ?? { isHidden: false, merges: [] }),
  }));
}

function readCsv(bytes: Uint8Array, columnCount: (row: string[]) => number) {
  const text = iconv.decode(Buffer.from(bytes), detect(bytes) ?? "utf8");
  if (text.includes("\0")) throw invalid("file", "file.unreadable");
  const lines = text.replace(/\r\n?/g, "\n");
  // A title above the header misleads a guess from the first lines, so the header decides.
  const [best] = [",", ";", "\t", "|"]
    .map((delimiter) => {
      const { data } = Papa.parse<string[]>(lines, { delimiter, preview: 50 });
      return { delimiter, score: Math.max(...data.map(columnCount)) };
    })
    .sort((a, b) => b.score - a.score);
  const { data, errors } = Papa.parse<string[]>(lines, {
    delimiter: best?.delimiter,
  });
  const [error] = errors;
  if (error)
    throw invalid("file", "file.open_quote", { row: (error.row ?? 0) + 1 });
  return data;
}

/** Each sheet's cells as text. `columnCount` says how many of the wanted titles a row has. */
export async function readSheets(
  bytes: Uint8Array,
  columnCount: (row: string[]) => number
): Promise<Sheet[]> {
  const isZip = Buffer.from(bytes.subarray(0, 4)).equals(
    Buffer.from("PK\x03\x04")
  );
  try {
    if (isZip) return await readXlsx(bytes);
    const rows = asText(readCsv(bytes, columnCount));
    return [{ name: "", isHidden: false, rows, merges: [] }];
  } catch (error) {
    throw error instanceof Refusal ? error : invalid("file", "file.unreadable");
  }
}

/** The same, for a reader that needs only the cells. */
export async function readGrids(
  bytes: Uint8Array,
  columnCount: (row: string[]) => number
): Promise<string[][][]> {
  return (await readSheets(bytes, columnCount)).map(({ rows }) => rows);
}
