import { remembered } from "../../remembered";
import { foldText } from "../../table/fold-text";
import { nameMatcher } from "../../table/name-matcher";

// X, O and SL are missing on purpose: some wards write them for a shift that is worked.
const TIME_OFF =
  /^(-+|off( duty| sick)?|a[/.]?l\.?|d\/?o|rdo|pto|toil|hols?|(day|time)s? off|rest( day)?|not working|unavailable|absen(t|ce)|sick(ness| day)?|maternity|paternity|vacation|(annual |public |on )?holidays?|([a-z]+ )?leave|cancell?ed)$/;
const NOBODY =
  /^\(?(-*|\?+|n\/a|none|tb[acd]|(open|empty|vacant|vacancy|unassigned|unallocated|unfilled|uncovered)( shifts?)?)\)?$/;
const NO = /^(|-|0|n|no|none|false)$/;

export const isTimeOff = (text: string) => TIME_OFF.test(foldText(text));
export const isNobody = (text: string) => NOBODY.test(foldText(text));
export const isNo = (text: string) => NO.test(foldText(text));
export const isNumber = (text: string) => /^\d+([.,]\d+)?$/.test(text);

/** The site's names, and those that its leads have matched, as another thread can be given them. */
export interface SiteNames {
  people: { displayName: string; username: string }[];
  shifts: string[];
  assignments: string[];
}

export type SiteWords = ReturnType<typeof siteWords>;

/** Tells what kind of thing a cell names, which is how a file's layout is guessed. */
export function siteWords(names: SiteNames) {
  const people = nameMatcher(names.people);
  const among = (list: string[]) => {
    const folded = new Set(list.map(foldText));
    return remembered((text) => folded.has(foldText(text)));
  };
  const isShift = among(names.shifts);
  const isAssignment = among(names.assignments);

  return {
    isPerson: remembered((text) => people.same(text).length > 0),
    isShift,
    isAssignment,
    /** "Maple Night" and "N (Float)" name an assignment as well as a shift. */
    shiftAndPlace: remembered(
      (text): { shift?: string; assignment?: string } => {
        if (isShift(text)) return { shift: text };
        if (isAssignment(text)) return { assignment: text };
        const whole = text.slice(0, 200).replace(/\)$/, "");
        for (const gap of whole.matchAll(/[\s(/:,@–-]+/g)) {
          const before = whole.slice(0, gap.index);
          const after = whole.slice(gap.index + gap[0].length);
          if (isAssignment(after)) return { shift: before, assignment: after };
          if (isAssignment(before)) return { shift: after, assignment: before };
        }
        return { shift: text };
      }
    ),
  };
}
