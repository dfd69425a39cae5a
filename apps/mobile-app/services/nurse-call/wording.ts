import {
  outranks,
  type Alert,
  type AuditEvent,
  type HelpKind,
  type NurseCall,
  type Priority,
  type ReasonIcon,
} from "@nurse-call/models";
import { t } from "i18next";
import { wordingFor } from "@/lib/i18n/wording";
import type { Summoning } from "@/services/queue/queue.store";
import { isAsker, isHelper, wantsHelpers } from "./help.rules";

/** "Room 12B", or what a gateway sent. */
export function placeOf(
  call: Pick<NurseCall, "roomCode" | "locationText">
): string {
  if (call.roomCode) return t("common.room", { code: call.roomCode });
  return call.locationText || t("requests.unknownRoom");
}

/** The patient's own reasons. Beside a call for help, "Other" says nothing. */
export function patientReasonsOf({ reasonIcons, help }: NurseCall): string[] {
  return reasonIcons
    .filter((reason) => !help || reason !== "other")
    .map((reason) => t(`common.reason.${reason}`));
}

/** "Fall", or "Emergency team, Fall". */
export function reasonsOf(call: NurseCall): string {
  const help = call.help ? [t(`requests.help.kind.${call.help}`)] : [];
  return [...help, ...patientReasonsOf(call)].join(", ");
}

/** "Ana needs a hand", to anyone but Ana. */
export function whoNeedsWhat(call: NurseCall, viewerId: string): string | null {
  if (!call.help || isAsker(call, viewerId) || !wantsHelpers(call)) return null;
  return t(`requests.help.needs.${call.help}`, {
    name: call.helpAskedBy?.displayName,
  });
}

/** Who has said "I'm coming". Empty while nobody has. */
export function whoIsComing(call: NurseCall, viewerId: string): string {
  if (!call.help || call.helpers.length === 0) return "";
  const others = call.helpers
    .filter(({ id }) => id !== viewerId)
    .map(({ displayName }) => displayName);
  const withViewer = isHelper(call, viewerId);
  // On a patient's call the arrival may be the asker's own.
  if (call.arrivedAt && call.raisedAsHelp)
    return t("requests.help.helping", {
      names: listNames(
        withViewer ? [t("requests.detail.you"), ...others] : others
      ),
    });
  const names = listNames(others);
  if (!withViewer)
    return t("requests.help.coming", { names, count: others.length });
  return names
    ? t("requests.help.youAndOthersComing", { names })
    : t("requests.help.youAreComing");
}

export function helpStandingOf(call: NurseCall, viewerId: string): string {
  const coming = whoIsComing(call, viewerId);
  if (!coming) return t("requests.help.nobodyComing");
  return call.awaitsHelp ? t("requests.help.nobodyElseComing") : coming;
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
  help: "requests.timeline.help",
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

/** "Room 3 · Need a hand", for a call for help that the server has not had. */
export function nameOfHelp(roomCode: string | null, kind: HelpKind): string {
  const help = t(`requests.help.kind.${kind}`);
  return roomCode ? `${t("common.room", { code: roomCode })} · ${help}` : help;
}

export function nameOfUnsent(
  action: Summoning,
  rooms: ReadonlyMap<string, { code: string }>
): string {
  if (action.kind === "help")
    return action.about ?? nameOfHelp(null, action.body.kind);
  const { body } = action;
  const code = rooms.get(body.roomId ?? "")?.code ?? null;
  return body.help
    ? nameOfHelp(code, body.help)
    : nameOfRaise(code ?? body.roomCode ?? null, body.reasonIcon);
}

export function describeQueuedRaise(priority: Priority): string {
  const queued = t("requests.queued.raise");
  return outranks(priority, "assistance")
    ? `${queued}. ${t("requests.queued.seekHelp")}`
    : queued;
}
