import {
  DEFAULT_SITE_SETTINGS,
  type Alert,
  type DuressEvent,
  type NurseCall,
  type SignedIn,
} from "@nurse-call/models";

export const START = Date.parse("2027-01-06T08:00:00Z");
const createdAt = new Date(START).toISOString();

export function signedInAs(name: string): SignedIn {
  return {
    token: `token-of-${name}`,
    signOutTicket: `ticket-of-${name}`,
    user: {
      id: name,
      siteId: "site",
      active: true,
      displayName: name,
      username: name,
      roleIds: [],
      isLead: false,
      isAdmin: false,
    },
    site: {
      ...DEFAULT_SITE_SETTINGS,
      id: "site",
      name: "St Brigid's",
      timeZone: "UTC",
    },
  };
}

export function aNurseCall(
  id: string,
  fields: Partial<NurseCall> = {}
): NurseCall {
  return {
    id,
    siteId: "site",
    version: 1,
    roomId: "room",
    roomCode: "12A",
    wardId: "ward",
    wardName: "Ward B",
    locationText: null,
    stayId: null,
    patientLabel: "Mrs Okafor",
    riskFlags: [],
    priority: "urgent",
    reasonIcon: "pain",
    reasonIcons: ["pain"],
    note: "Left hip",
    source: "bedside",
    raisedBy: null,
    state: "open",
    assigneeId: null,
    assigneeName: null,
    toRoleId: null,
    toRoleName: null,
    escalationLevel: 0,
    overdue: false,
    pressCount: 1,
    help: null,
    helpAskedBy: null,
    raisedAsHelp: false,
    awaitsHelp: false,
    helpers: [],
    arrivedAt: null,
    deliveredCount: 0,
    nextDueAt: null,
    createdAt,
    acceptedAt: null,
    completedAt: null,
    outcomeCode: null,
    ...fields,
  };
}

export function aDuress(
  raisedBy: string,
  fields: Partial<DuressEvent> = {}
): DuressEvent {
  return {
    id: `duress-of-${raisedBy}`,
    pressedAt: null,
    siteId: "site",
    version: 1,
    raisedBy,
    raisedByName: raisedBy,
    roomId: null,
    roomCode: null,
    wardId: null,
    wardName: null,
    locationText: "Ward B, room 3",
    locationParts: null,
    locationKind: "chosen",
    state: "active",
    responderIds: [],
    responders: [],
    deliveredCount: 0,
    isTest: false,
    holdUntil: null,
    alertedAt: createdAt,
    createdAt,
    resolvedAt: null,
    resolvedBy: null,
    closingNote: null,
    ...fields,
  };
}

export function anAlert(
  alertId: string,
  about: Pick<Alert, "request"> | Pick<Alert, "duress">
): Alert {
  return {
    type: "alert",
    alertId,
    kind: "duress" in about ? "duress" : "request",
    reason: "raised",
    names: [],
    ...about,
  };
}

export function aNotice(alertId: string, reason: Alert["reason"]): Alert {
  return {
    type: "alert",
    alertId,
    kind: "notice",
    reason,
    names: [],
    notice: { subjectId: "ana", values: {} },
  };
}
