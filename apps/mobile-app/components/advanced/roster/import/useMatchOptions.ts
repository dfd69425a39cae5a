import type { MatchKind, Meaning } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import type { Choice } from "@/components/advanced/import/ChoiceSheet.component";
import {
  useAssignments,
  useShifts,
  useUsers,
} from "@/services/directory/useDirectory";

/** What a word of each kind can stand for, and how a meaning reads. */
export function useMatchOptions() {
  const { t } = useTranslation();
  const inUse = <Item extends { active: boolean }>(items: Item[] = []) =>
    items.filter(({ active }) => active);
  const records: Record<MatchKind, Choice[]> = {
    shift: inUse(useShifts().data).map((shift) => ({
      value: shift.id,
      title: shift.name,
      subtitle: `${shift.startTime}–${shift.endTime}`,
    })),
    person: inUse(useUsers().data).map((user) => ({
      value: user.id,
      title: user.displayName,
      subtitle: user.username ?? undefined,
    })),
    assignment: inUse(useAssignments().data).map(({ id, label }) => ({
      value: id,
      title: label,
    })),
  };

  function wordMeaning(kind: MatchKind, meaning: Meaning): string {
    if (meaning.as === "left_out") return t(`importing.match.leftOut.${kind}`);
    if (meaning.as === "hours")
      return `${meaning.startTime}–${meaning.endTime}`;
    const record = records[kind].find(({ value }) => value === meaning.id);
    return [record?.title, record?.subtitle].filter(Boolean).join(" · ");
  }
  return { records, wordMeaning };
}
