import { strFromU8, unzipSync } from "fflate";
import { posix } from "node:path";
import { SaxesParser } from "saxes";
import type { CellRange, Sheet } from "../../rules/table/sheet";

const WORKBOOK = "xl/workbook.xml";
const RELATIONS = "xl/_rels/workbook.xml.rels";
const withoutPrefix = (name: string) => name.replace(/.*:/, "");

/** The attributes of each element that has this name. */
function elementsIn(xml: string, name: string) {
  const found: Partial<Record<string, string>>[] = [];
  const parser = new SaxesParser({ fragment: !xml.includes("<?xml") });
  parser.on("opentag", (tag) => {
    if (withoutPrefix(tag.name) !== name) return;
    const attributes = Object.entries(tag.attributes);
    found.push(
      Object.fromEntries(
        attributes.map(([key, value]) => [withoutPrefix(key), value])
      )
    );
  });
  parser.write(xml).close();
  return found;
}

function rangeOf(reference = ""): CellRange | [] {
  const [, left, top, right, bottom] =
    /^([A-Z]+)(\d+):([A-Z]+)(\d+)$/.exec(reference) ?? [];
  if (!left || !right) return [];
  const column = (letters: string) =>
    [...letters].reduce((sum, one) => sum * 26 + one.charCodeAt(0) - 64, 0) - 1;
  return {
    top: Number(top) - 1,
    left: column(left),
    bottom: Number(bottom) - 1,
    right: column(right),
  };
}

/** By sheet name, what read-excel-file leaves out: merged cells, and whether a sheet is hidden. */
export function workbookLayout(
  bytes: Uint8Array
): Map<string | undefined, Pick<Sheet, "isHidden" | "merges">> {
  const part = (path: string) =>
    strFromU8(
      unzipSync(bytes, { filter: ({ name }) => name === path })[path] ??
        new Uint8Array()
    );
  const relations = elementsIn(part(RELATIONS), "Relationship");
  return new Map(
    elementsIn(part(WORKBOOK), "sheet").map(({ name, id, state }) => {
      const target = relations.find(({ Id }) => Id === id)?.Target ?? "";
      const xml = part(posix.resolve("/xl", target).slice(1));
      // Only this short list is parsed, and not the cells a second time.
      const [list = ""] = /<(\w+:)?mergeCells\b.*mergeCells>/s.exec(xml) ?? [];
      const merges = elementsIn(list, "mergeCell").flatMap(({ ref }) =>
        rangeOf(ref)
      );
      return [name, { merges, isHidden: (state ?? "visible") !== "visible" }];
    })
  );
}
