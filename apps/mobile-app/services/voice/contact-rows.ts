import {
  compareNaturally,
  type VoiceCallTarget,
  type Contacts,
} from "@nurse-call/models";
import { t } from "i18next";

const NAMES_SHOWN = 3;

export interface ContactRow extends VoiceCallTarget {
  name: string;
  iconKey?: string;
  detail: string;
  /** Everything that a search looks in, beside the name. */
  keywords: string;
  reachableCount: number;
  isHeld: boolean;
}

function personRow(person: Contacts["people"][number]): ContactRow {
  const { assignments, roles } = person;
  const detail = [
    ...roles,
    ...(person.onBreak ? [t("common.people.onBreak")] : []),
    ...(assignments.length > 0 ? assignments : [t("common.people.offShift")]),
  ].join(" · ");
  return {
    targetType: "person",
    targetId: person.id,
    name: person.displayName,
    detail,
    keywords: detail,
    reachableCount: Number(person.reachable),
    isHeld: assignments.length > 0,
  };
}

function describeHolders(names: string[]): string {
  if (names.length === 0) return t("voice.contacts.noHolder");
  const shown = names.slice(0, NAMES_SHOWN).join(", ");
  return names.length > NAMES_SHOWN
    ? t("voice.contacts.more", {
        names: shown,
        count: names.length - NAMES_SHOWN,
      })
    : shown;
}

function postRows(
  contacts: Contacts,
  targetType: "role" | "assignment"
): ContactRow[] {
  const people = new Map(contacts.people.map((person) => [person.id, person]));
  return contacts[`${targetType}s`].map(({ id, holderIds, ...post }) => {
    const holders = holderIds.flatMap((userId) => people.get(userId) ?? []);
    const names = holders.map(({ displayName }) => displayName);
    return {
      ...post,
      targetType,
      targetId: id,
      detail: describeHolders(names),
      keywords: names.join(" "),
      reachableCount: holders.filter(({ reachable }) => reachable).length,
      isHeld: holders.length > 0,
    };
  });
}

/** By name, with those on shift or held first. Reachability comes and goes, so it moves no row. */
export function contactRows(
  contacts: Contacts,
  targetType: VoiceCallTarget["targetType"]
): ContactRow[] {
  const rows =
    targetType === "person"
      ? contacts.people.map(personRow)
      : postRows(contacts, targetType);
  return rows.sort(
    (left, right) =>
      Number(right.isHeld) - Number(left.isHeld) ||
      compareNaturally(left.name, right.name)
  );
}
