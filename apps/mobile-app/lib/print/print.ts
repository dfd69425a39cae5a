import { saveFile } from "@/lib/files/files";

/** A phone prints from its share sheet. */
export function printPage(name: string, html: string): Promise<void> {
  return saveFile({ name: `${name}.html`, mimeType: "text/html", text: html });
}
