import { addTo, union } from "../sets";
import { foldText } from "./fold-text";

const TITLE = /^(mr|mrs|ms|miss|mx|dr|prof|sr|sister|nurse)\.? +(?=\S)/i;
const MOST_SIMILAR = 3;

interface Named {
  displayName: string;
  username: string;
}

interface NameMatcher<Person> {
  /** Who has this name or username, however it is written. Deactivated people are included. */
  same: (text: string) => Person[];
  /** Who might be meant, the likeliest first. Only a person may choose among these. */
  similar: (text: string) => Person[];
}

/** "Finch, Mrs. Orla" becomes "Orla Finch". */
export function nameInOrder(text: string): string {
  const parts = text.split(",").map((part) => part.trim());
  const ordered = parts.length === 2 ? parts.reverse() : [text.trim()];
  return ordered.join(" ").replace(TITLE, "").replace(/\s+/g, " ").trim();
}

export function wordsOf(name: string): string[] {
  return foldText(nameInOrder(name))
    .normalize("NFD")
    .replace(/(?<=\p{Script=Latin})\p{Mark}+|'/gu, "")
    .split(/[^\p{Letter}\p{Mark}\p{Number}]+/u)
    .filter(Boolean);
}

/** Anna and Ana, or Thomas and Tomas, have the same. */
const outline = (word: string) =>
  word.replace(/(?<=.)[aeiouyh]/g, "").replace(/(.)\1+/gu, "$1");

function likeness(typed: string, known: string): number {
  if (typed === known) return typed.length > 1 ? 4 : 1;
  if (typed.length > 2 && outline(typed) === outline(known)) return 3;
  if (!known.startsWith(typed) && !typed.startsWith(known)) return 0;
  return Math.min(typed.length, known.length) > 2 ? 3 : 1;
}

/** Finds people by what a roster or a staff list calls them. */
export function nameMatcher<Person extends Named>(
  people: readonly Person[]
): NameMatcher<Person> {
  const asWritten = new Map<string, Person[]>();
  for (const person of people)
    for (const name of union(
      [person.displayName, person.username].map(foldText)
    ))
      addTo(asWritten, name, person);

  // Most files use the names as they are, and never need this.
  let index: Record<"byWords" | "byOutline", Map<string, Person[]>> | undefined;
  const words = new Map<Person, string[]>();
  function indexed() {
    if (index) return index;
    index = { byWords: new Map(), byOutline: new Map() };
    for (const person of people) {
      const own = wordsOf(person.displayName);
      const all = union(own, wordsOf(person.username));
      words.set(person, all);
      addTo(index.byWords, own.join(" "), person);
      for (const start of union(all.map((word) => outline(word).slice(0, 2))))
        addTo(index.byOutline, start, person);
    }
    return index;
  }

  return {
    same(text) {
      const exact = asWritten.get(foldText(text));
      const key = exact ? "" : wordsOf(text).join(" ");
      return exact ?? (key ? indexed().byWords.get(key) : undefined) ?? [];
    },
    similar(text) {
      const typed = wordsOf(text.replace(/@.*/, "")).slice(0, 6);
      const { byOutline } = indexed();
      const score = (person: Person) =>
        typed.reduce(
          (sum, word) =>
            sum +
            Math.max(
              ...(words.get(person) ?? []).map((own) => likeness(word, own))
            ),
          0
        );
      return union(
        ...typed.map((word) => byOutline.get(outline(word).slice(0, 2)) ?? [])
      )
        .map((person) => ({ person, score: score(person) }))
        .filter((one) => one.score >= 3)
        .sort((a, b) => b.score - a.score)
        .slice(0, MOST_SIMILAR)
        .map(({ person }) => person);
    },
  };
}
