import {
  compareNaturally,
  type DuressEvent,
  type NurseCall,
} from "@nurse-call/models";

export interface BoardWard {
  /** `none` gathers what has no ward. */
  id: string;
  name: string | null;
  duress: DuressEvent[];
  calls: NurseCall[];
}

const NO_WARD = "none";

/** Wards keep their place by name, unless one has something that must not be out of sight. */
function rankOf({ duress, calls }: BoardWard): number {
  if (duress.length > 0) return 0;
  return calls.some((call) => call.priority === "emergency") ? 1 : 2;
}

export function groupByWard(
  calls: readonly NurseCall[],
  duress: readonly DuressEvent[]
): BoardWard[] {
  const wards = new Map<string, BoardWard>();
  const wardOf = ({ wardId, wardName }: NurseCall | DuressEvent) => {
    const id = wardId ?? NO_WARD;
    const ward = wards.get(id) ?? { id, name: wardName, duress: [], calls: [] };
    wards.set(id, ward);
    return ward;
  };
  for (const event of duress) wardOf(event).duress.push(event);
  for (const call of calls) wardOf(call).calls.push(call);
  return [...wards.values()].sort(
    (left, right) =>
      rankOf(left) - rankOf(right) ||
      compareNaturally(left.name ?? "", right.name ?? "")
  );
}

/** A duress event is shown whichever ward is chosen. */
export function narrowToWard(
  wards: BoardWard[],
  wardId: string | null
): BoardWard[] {
  if (wardId === null) return wards;
  return wards
    .map((ward) => (ward.id === wardId ? ward : { ...ward, calls: [] }))
    .filter((ward) => ward.calls.length + ward.duress.length > 0);
}
