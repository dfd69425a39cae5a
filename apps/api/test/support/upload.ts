import { strToU8, zipSync } from "fflate";

/** Posts a file as the app does, and gives the status and the JSON. */
export async function upload(
  person,
  path: string,
  file: string | Uint8Array,
  headers = {},
  choices?: object
) {
  const form = new FormData();
  form.append("file", new Blob([file]));
  if (choices) form.append("choices", JSON.stringify(choices));
  const request = new Response(form);
  return person.send("POST", path, Buffer.from(await request.arrayBuffer()), {
    "Content-Type": request.headers.get("Content-Type"),
    ...headers,
  });
}

const SPREADSHEET = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const RELATIONS =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

/** A date or a time as a spreadsheet stores it: a number of days, with a format. */
export const dateCell = (date: string) => ({
  style: 1,
  days: Date.parse(date) / 86_400_000 + 25_569,
});
export const timeCell = (hours: number) => ({ style: 2, days: hours / 24 });

function cellXml(cell, reference: string) {
  if (typeof cell === "string")
    return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return `<c r="${reference}" s="${cell.style ?? 0}"><v>${cell.days ?? cell}</v></c>`;
}

interface Sheet {
  rows: unknown[][];
  name?: string;
  /** Such as `A2:A3`. */
  merges?: string[];
  state?: "hidden";
}

function sheetXml({ rows, merges = [] }: Sheet) {
  const lines = rows.map((cells, index) => {
    const inner = cells.map((cell, column) =>
      cellXml(cell, String.fromCharCode(65 + column) + (index + 1))
    );
    return cells.length > 0
      ? `<row r="${index + 1}">${inner.join("")}</row>`
      : "";
  });
  const merged = merges.map((range) => `<mergeCell ref="${range}"/>`).join("");
  return `<worksheet xmlns="${SPREADSHEET}"><sheetData>${lines.join("")}</sheetData>${merged && `<mergeCells>${merged}</mergeCells>`}</worksheet>`;
}

/** The smallest xlsx file that holds these sheets of rows. */
export function workbook(...given: (unknown[][] | Sheet)[]) {
  const sheets = given.map((one) => (Array.isArray(one) ? { rows: one } : one));
  const each = (xml: (number: number) => string) =>
    sheets.map((_, index) => xml(index + 1)).join("");
  const parts = {
    "xl/workbook.xml": `<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONS}"><sheets>${each((n) => `<sheet name="${sheets[n - 1].name ?? `Sheet${n}`}" state="${sheets[n - 1].state ?? "visible"}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${each((n) => `<Relationship Id="rId${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}<Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    "xl/styles.xml": `<styleSheet xmlns="${SPREADSHEET}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      sheets.map((sheet, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        sheetXml(sheet),
      ])
    ),
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])
    )
  );
}
