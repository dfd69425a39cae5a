import {
  MAX_MATCHES,
  type MatchAnswer,
  type MatchKind,
  type Meaning,
  type RosterMatch,
} from "@nurse-call/models";
import { usernameKey, type Directory } from "../../engine/directory";
import { remembered } from "../../remembered";
import { groupBy } from "../../sets";
import { foldText } from "../../table/fold-text";
import { nameMatcher } from "../../table/name-matcher";
import { asked, fault, quoting, type Fault } from "./fault";
import { isNobody, isTimeOff } from "./roster-words";
import type { Hours } from "./typed-hours";

const LONGEST_TEXT = 300;
const LISTS = {
  person: "users",
  shift: "shifts",
  assignment: "assignments",
} as const;
const STATES = ["question", "answered", "remembered", "guessed"];
const LEFT_OUT: Meaning = { as: "left_out" };

interface Item {
  id: string;
  active: boolean;
}

/** A match, and what to say of a row that has it while it is a question. */
type Match = RosterMatch & { fault: Fault };

const record = ({ id }: Item): Meaning => ({ as: "record", id });

/** The form under which an answer is remembered. */
const matchText = (text: string) =>
  foldText(text.slice(0, LONGEST_TEXT)).replaceAll("\0", "");
const keyOf = (kind: MatchKind, text: string) => `${kind} ${matchText(text)}`;

/** D may be Day, LD may be Long day, and "Maple ward" may be Maple. */
function mayStandFor(text: string, name: string): boolean {
  const initials = name.replace(/(\S)\S*\s*/g, "$1");
  return name.startsWith(text) || text.includes(name) || initials === text;
}

/** Looks up a file's words, and keeps count of those that are not simply the site's own names. */
export class Matches {
  /** How often a word has needed a match. */
  useCount = 0;
  readonly #directory: Directory;
  readonly #people;
  readonly #named: Record<MatchKind, (text: string) => Item[]>;
  readonly #answered: Map<string, Meaning>;
  readonly #remembered: Map<string, Meaning>;
  readonly #listed = new Map<string, Match>();
  readonly #lookUp: Record<MatchKind, (text: string) => Meaning | Match>;

  constructor(
    directory: Directory,
    answers: MatchAnswer[],
    earlier: MatchAnswer[]
  ) {
    this.#directory = directory;
    this.#people = nameMatcher(directory.all("users"));
    const byName = (kind: "shift" | "assignment") => {
      const groups = groupBy(this.#labelled(kind), ({ name }) => name);
      return (text: string) => groups.get(foldText(text)) ?? [];
    };
    this.#named = {
      person: remembered(this.#people.same),
      shift: remembered(byName("shift")),
      assignment: remembered(byName("assignment")),
    };
    const usable = (list: MatchAnswer[]) =>
      new Map(
        list
          .filter(({ kind, meaning }) =>
            meaning.as === "record"
              ? directory.getActive(LISTS[kind], meaning.id)
              : meaning.as === "left_out" || kind === "shift"
          )
          .map(({ kind, text, meaning }) => [keyOf(kind, text), meaning])
      );
    this.#answered = usable(answers);
    this.#remembered = usable(earlier);
    const lookUp = (kind: MatchKind) =>
      remembered((text) => this.#find(kind, text));
    this.#lookUp = {
      person: lookUp("person"),
      shift: lookUp("shift"),
      assignment: lookUp("assignment"),
    };
  }

  /** The active records that have exactly this name. */
  named(kind: MatchKind, text: string): Item[] {
    return this.#named[kind](text).filter(({ active }) => active);
  }

  /** Whose username this is, alone or as the start of an email address. */
  withLogin(text: string): Item | undefined {
    return [text, text.replace(/@.*/, "")]
      .flatMap((login) =>
        this.#named
          .person(login)
          .filter(
            ({ id }) =>
              this.#directory.getActive("users", id)?.usernameKey ===
              usernameKey(login)
          )
      )
      .at(0);
  }

  meaningOf(kind: MatchKind, text: string): Meaning | Fault {
    return this.#used(this.#lookUp[kind](text));
  }

  /** The same for a word that need not be known, so it raises no question. */
  meaningIfKnown(kind: MatchKind, text: string): Meaning | undefined {
    const found = this.#lookUp[kind](text);
    if ("as" in found || found.meaning) return this.#used(found) as Meaning;
    return undefined;
  }

  isLeftOut(kind: MatchKind, text: string): boolean {
    const found = this.#lookUp[kind](text);
    if ("as" in found || found.meaning?.as !== "left_out") return false;
    this.#used(found);
    return true;
  }

  /** What hours that can be read in several ways stand for. */
  meaningOfHours(text: string, readings: Hours[]): Meaning | Fault {
    return this.#used(
      this.#match("shift", text, {
        fault: fault("roster_row.hours.ambiguous", quoting(text)),
        suggestions: readings.map((hours) => ({ as: "hours", ...hours })),
      })
    );
  }

  /** The open questions first. */
  list(): RosterMatch[] {
    return this.#inUse()
      .sort((a, b) => STATES.indexOf(a.state) - STATES.indexOf(b.state))
      .slice(0, MAX_MATCHES)
      .map(({ fault: _fault, ...match }) => match);
  }

  withSuggestions(match: RosterMatch): RosterMatch {
    const { kind, text } = match;
    if (match.suggestions.length > 0) return match;
    const typed = foldText(text);
    const likely =
      kind === "person"
        ? this.#people.similar(text)
        : this.#labelled(kind).filter(({ name }) => mayStandFor(typed, name));
    const suggestions = likely
      .filter(({ active }) => active)
      .slice(0, 3)
      .map(record);
    return { ...match, suggestions };
  }

  answersUsed(): MatchAnswer[] {
    return this.#inUse().flatMap(({ kind, text, state, meaning }) =>
      state === "answered" && meaning
        ? { kind, text: matchText(text), meaning }
        : []
    );
  }

  #inUse(): Match[] {
    return [...this.#listed.values()].filter(({ count }) => count > 0);
  }

  #labelled(kind: "shift" | "assignment") {
    return this.#directory.all(LISTS[kind]).map((item) => ({
      id: item.id,
      active: item.active,
      name: foldText("label" in item ? item.label : item.name),
    }));
  }

  #used(found: Meaning | Match): Meaning | Fault {
    if ("as" in found) return found;
    found.count += 1;
    this.useCount += 1;
    return found.meaning ?? found.fault;
  }

  #find(kind: MatchKind, text: string): Meaning | Match {
    const named = this.named(kind, text);
    const [only, rival] = named;
    if (only && !rival) return record(only);
    const isDeactivated = this.#named[kind](text).length > 0;
    const why = rival ? "several" : isDeactivated ? "deactivated" : "unknown";
    const owner =
      kind === "person" && text.includes("@") && this.withLogin(text);
    const isLeftOut =
      why === "unknown" &&
      (isTimeOff(text) || (kind === "person" && isNobody(text)));
    return this.#match(kind, text, {
      fault: fault(`roster_row.${kind}.${why}`, quoting(text)),
      suggestions: named.map(record),
      guess: owner ? record(owner) : isLeftOut ? LEFT_OUT : undefined,
      // Next week's Sam may be the other one.
      isAskedEachTime: rival !== undefined,
    });
  }

  #match(
    kind: MatchKind,
    text: string,
    about: {
      fault: Fault;
      suggestions: Meaning[];
      guess?: Meaning;
      isAskedEachTime?: boolean;
    }
  ): Match {
    const key = keyOf(kind, text);
    const sources = [
      ["answered", this.#answered.get(key)],
      [
        "remembered",
        about.isAskedEachTime ? undefined : this.#remembered.get(key),
      ],
      ["guessed", about.guess],
    ] as const;
    const [state, meaning] = sources.find(([, one]) => one) ?? ["question"];
    const match = this.#listed.get(key) ?? {
      kind,
      text: text.slice(0, LONGEST_TEXT),
      count: 0,
      state,
      meaning: meaning ?? null,
      suggestions: about.suggestions,
      fault: asked(about.fault),
    };
    this.#listed.set(key, match);
    return match;
  }
}
