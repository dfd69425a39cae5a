import { foldText } from "./fold-text";

// A hint in brackets, as in "Start (24 h)", is no part of a title.
export const titleKey = (title: string) =>
  foldText(title.slice(0, 200)).replace(/\(.*\)|[^\p{Letter}\p{Number}]/gu, "");
