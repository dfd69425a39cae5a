import type { FrameOf } from "@nurse-call/api-client";
import type {
  Device,
  RecordFilter,
  ReportQuery,
  RoutingQuery,
} from "@nurse-call/models";

declare const listedHere: unique symbol;
export type QueryKey = readonly unknown[] & { readonly [listedHere]: true };

// A key that does not come from this module does not compile.
declare module "@tanstack/react-query" {
  interface Register {
    queryKey: QueryKey;
  }
}

function key(...parts: unknown[]): QueryKey {
  return parts as unknown as QueryKey;
}

/** One query for each value of `Params`. `all` matches every one of them. */
function family<Params extends unknown[]>(...root: string[]) {
  return Object.assign((...params: Params) => key(...root, ...params), {
    all: key(...root),
  });
}

/** The words in a key only name it in a phone's saved cache. The lists below say what refreshes it. */
export const queryKeys = {
  welcome: key("welcome"),

  wards: key("directory", "wards"),
  rooms: key("directory", "rooms"),
  roles: key("directory", "roles"),
  users: key("directory", "users"),
  assignments: key("directory", "assignments"),
  shifts: key("directory", "shifts"),
  setupProgress: key("directory", "setup"),
  rolePresets: key("directory", "role-presets"),
  contacts: key("directory", "contacts"),
  occupants: key("directory", "occupants"),
  occupant: family<[roomId: string]>("occupant"),
  devices: family<[kind: Device["kind"]]>("devices"),

  nurseCalls: { mine: key("requests", "mine"), site: key("requests", "site") },
  nurseCall: family<[id: string]>("requests", "detail"),
  duressEvents: key("duress", "list"),
  duressEvent: family<[id: string]>("duress", "detail"),
  whereabouts: key("whereabouts"),

  myShifts: key("shifts", "mine"),
  onShift: key("shifts", "on-shift"),
  ownRoster: key("shifts", "own-roster"),
  roster: family<[span: Record<string, string>]>("shifts", "roster"),
  copyPreview: family<[copy: Record<string, string>]>("shifts", "copy"),
  oldHours: family<[shiftId: string]>("shifts", "old-hours"),
  coverage: family<[filter: { wardId?: string }]>("ward", "coverage"),
  shortfalls: key("ward", "shortfalls"),
  routingPreview: family<[call: RoutingQuery]>("ward", "routing-preview"),

  unread: key("talk", "unread"),
  threads: key("talk", "threads"),
  thread: family<[id: string]>("talk", "thread"),
  messages: family<[threadId: string]>("talk", "messages"),
  voiceCalls: key("talk", "calls"),
  voiceCall: family<[id: string]>("talk", "call"),
  voicemail: key("talk", "voicemail"),

  report: family<[query: ReportQuery]>("report"),
  reportRecords:
    family<[query: ReportQuery, only?: RecordFilter]>("report-records"),
  recordTimeline: family<[entityId: string]>("record-timeline"),
};

export const OCCUPANT_QUERIES = [queryKeys.occupants, queryKeys.occupant.all];

export const DIRECTORY_QUERIES = [
  queryKeys.wards,
  queryKeys.rooms,
  queryKeys.roles,
  queryKeys.users,
  queryKeys.assignments,
  queryKeys.shifts,
  queryKeys.setupProgress,
  queryKeys.rolePresets,
  queryKeys.contacts,
  ...OCCUPANT_QUERIES,
];

export const NURSE_CALL_QUERIES = [
  queryKeys.nurseCalls.mine,
  queryKeys.nurseCalls.site,
  queryKeys.nurseCall.all,
];

export const SHIFT_QUERIES = [
  queryKeys.myShifts,
  queryKeys.onShift,
  queryKeys.ownRoster,
  queryKeys.roster.all,
  queryKeys.copyPreview.all,
  queryKeys.oldHours.all,
];

export const MESSAGE_QUERIES = [
  queryKeys.unread,
  queryKeys.threads,
  queryKeys.thread.all,
  queryKeys.messages.all,
];

export const VOICE_QUERIES = [
  queryKeys.unread,
  queryKeys.voiceCalls,
  queryKeys.voiceCall.all,
  queryKeys.voicemail,
];

export const RECORD_QUERIES = [
  queryKeys.reportRecords.all,
  queryKeys.recordTimeline.all,
];

export type StaleTopic = FrameOf<"stale">["topic"];

/** What is fetched again when the server says that a topic is stale. */
export const REFRESHED_BY: Record<StaleTopic, readonly QueryKey[]> = {
  directory: DIRECTORY_QUERIES,
  // Whose rooms they are decides whose list a nurse call is in.
  shifts: [...SHIFT_QUERIES, ...NURSE_CALL_QUERIES],
  devices: [queryKeys.devices.all],
  ward: [
    queryKeys.coverage.all,
    queryKeys.shortfalls,
    queryKeys.routingPreview.all,
  ],
  talk: [...new Set([...MESSAGE_QUERIES, ...VOICE_QUERIES])],
};
