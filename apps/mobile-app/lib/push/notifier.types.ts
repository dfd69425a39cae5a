import { z } from "zod";

/** On Android each is a channel that the user can see in the system's settings. */
export const CHANNELS = [
  "duress",
  "emergency",
  "call",
  "urgent",
  "assistance",
  "routine",
  "lost_link",
  "notice",
  "message",
] as const;
export type Channel = (typeof CHANNELS)[number];

export const PUSH_ACTIONS = [
  "accept",
  "join",
  "decline",
  "respond",
  "snooze",
] as const;
export type PushAction = (typeof PUSH_ACTIONS)[number];

/** Those who are called to help must be able to say no, or it sounds on. */
export function buttonsFor(action: PushAction | undefined): PushAction[] {
  if (action === "join") return ["join", "decline"];
  return action ? [action] : [];
}

/** It is shown on a locked screen: give it no patient's name and no note. */
export interface PushMessage {
  id: string;
  channel: Channel;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path?: string;
  /** Its main button, and the record that the button is about. */
  action?: { name: PushAction; subjectId: string };
}

/** What travels through the system and back, perhaps into a new process. */
const payloadSchema = z.object({ path: z.string(), subjectId: z.string() });

export interface PushResponse extends z.output<typeof payloadSchema> {
  /** Null for a tap on the notification itself. */
  action: PushAction | null;
}

export function payloadOf({
  path = "",
  action,
}: PushMessage): z.output<typeof payloadSchema> {
  return { path, subjectId: action?.subjectId ?? "" };
}

export function responseOf(
  payload: unknown,
  pressed: unknown
): PushResponse | null {
  const data = payloadSchema.safeParse(payload).data;
  return data
    ? {
        ...data,
        action: PUSH_ACTIONS.find((action) => action === pressed) ?? null,
      }
    : null;
}

/** Sounds until it is withdrawn, where the system allows that. */
export function isInsistent(channel: Channel): boolean {
  return channel !== "notice" && channel !== "message";
}

export function soundFileOf(channel: Channel): string {
  return `${channel === "call" ? "ring" : channel}.wav`;
}

export type Permission = "granted" | "undecided" | "denied" | "unsupported";

export interface NotifierStatus {
  permission: Permission;
  /** They would be shown without a sound. */
  muted: boolean;
}

/** The thin edge over a platform's notifications. */
export interface Notifier {
  /** Whether a notification repeats its sound, so that the app need not. */
  loopsSound: boolean;
  prepare(onResponse: (response: PushResponse) => Promise<void>): Promise<void>;
  status(): Promise<NotifierStatus>;
  askPermission(): Promise<void>;
  /** False where a page cannot open them. */
  openSettings: (() => Promise<void>) | false;
  show(message: PushMessage): Promise<void>;
  withdraw(id: string): Promise<void>;
  withdrawAll(): Promise<void>;
}
