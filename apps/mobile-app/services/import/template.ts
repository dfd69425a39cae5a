import { saveFile } from "@/lib/files/files";

export interface Template {
  name: string;
  /** The header first. */
  rows: string[][];
}

// Without it Excel reads accented names as another encoding.
const BYTE_ORDER_MARK = "\uFEFF";

function csvCell(text: string): string {
  // A spreadsheet would run a cell that begins like a formula.
  const plain = /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
  return /[",;\r\n]/.test(plain) ? `"${plain.replaceAll('"', '""')}"` : plain;
}

export function saveTemplate({ name, rows }: Template): Promise<void> {
  const lines = rows.map((row) => `${row.map(csvCell).join(",")}\r\n`);
  const text = BYTE_ORDER_MARK + lines.join("");
  return saveFile({ name, mimeType: "text/csv", text });
}
