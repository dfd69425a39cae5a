import {
  outranks,
  type Alert,
  type AuditEvent,
  type NurseCall,
  type Priority,
  type ReasonIcon,
} from "@nurse-call/models";
import { t } from "i18next";
import { wordingFor } from "@/lib/i18n/wording";

/** "Room 12B", or what a gateway sent. */
export function placeOf(
  call: Pick<NurseCall, "roomCode" | "locationText">
): string {
  if (call.roomCode) return t("common.room", { code: call.roomCode });
  return call.locationText || t("requests.unknownRoom");
}

export function reasonsOf(call: NurseCall): string {
  return call.reasonIcons
    .map((reason) => t(`common.reason.${reason}`))
    .join(", ");
}

/** "Room 3 · Fall, Drink": tells calls from the others in their room, and names no patient. */
export function nameOfCalls(...calls: [NurseCall, ...NurseCall[]]): string {
  return `${placeOf(calls[0])} · ${calls.map(reasonsOf).join(", ")}`;
}

/** Its state, with who has it. */
export function standingOf(call: NurseCall, viewerId: string): string {
  const mine = call.assigneeId === viewerId;
  const name = call.assigneeName ?? call.toRoleName;
  if (call.state === "accepted")
    return mine
      ? t("requests.holder.you")
      : t("requests.holder.other", { name });
  if (call.state !== "forwarded") return t(`common.state.${call.state}`);
  if (mine) return t("requests.holder.forwardedToYou");
  return name
    ? t("requests.holder.forwardedTo", { name })
    : t("requests.holder.waitingAgain");
}

const REASONS_THAT_NAME = [
  "undelivered",
  "declined",
  "help_needed",
  "handed_back",
];

export function whyAlerted({ reason, names }: Alert, call: NurseCall): string {
  const unnamed = names.length === 0 && REASONS_THAT_NAME.includes(reason);
  return wordingFor("requests.why", unnamed ? `${reason}_unnamed` : reason, {
    names: names.join(", "),
    level: String(call.escalationLevel),
  });
}

const NAMES_SHOWN = 3;

/** "Ana, Ben, Cy and 4 more". `total` is for a list that the server has already cut short. */
export function listNames(
  names: readonly string[],
  total = names.length
): string {
  const shown = names.slice(0, NAMES_SHOWN);
  const count = total - shown.length;
  return count > 0
    ? t("requests.detail.andMore", { names: shown.join(", "), count })
    : shown.join(", ");
}

const WORDING_OF_DETAIL = {
  priority: "common.priority",
  reasonIcon: "common.reason",
  outcomeCode: "common.outcome",
  circle: "requests.timeline.circle",
  why: "requests.timeline.why",
};

/** Puts the codes in an audit event's details into words. */
export function timelineValues({
  action,
  actorName,
  details,
}: AuditEvent): Record<string, string> {
  const values: Record<string, string> = {
    by:
      details.manual && actorName
        ? t("requests.timeline.by", { name: actorName })
        : "",
  };
  for (const [name, prefix] of Object.entries(WORDING_OF_DETAIL)) {
    const code = details[name];
    if (typeof code === "string") values[name] = wordingFor(prefix, code);
  }
  if (action === "raised" && !actorName)
    values.actor = t("requests.timeline.bedside");
  if (Array.isArray(details.names)) {
    const names = details.names.filter((name) => typeof name === "string");
    values.names =
      listNames(names, Number(details.count ?? names.length)) ||
      t("requests.timeline.nobody");
  }
  return values;
}

/** "Room 3 · Fall", for a request that the server has not had. */
export function nameOfRaise(
  roomCode: string | null,
  reason: ReasonIcon
): string {
  return `${placeOf({ roomCode, locationText: null })} · ${t(`common.reason.${reason}`)}`;
}

export function describeQueuedRaise(priority: Priority): string {
  const queued = t("requests.queued.raise");
  return outranks(priority, "assistance")
    ? `${queued}. ${t("requests.queued.seekHelp")}`
    : queued;
}
