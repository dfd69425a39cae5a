/** The form in which typed names and titles are compared: case, spacing and kinds of dash or apostrophe do not count. */
export function foldText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\p{Format}/gu, "")
    .replace(/\s+/g, " ")
    .replace(/ ?\p{Dash} ?/gu, "-")
    .replace(/[‘’ʼ`]/g, "'")
    .trim()
    .toLowerCase();
}
