import { t } from "i18next";
import { z } from "zod";
import { startServiceWorker } from "@/lib/service-worker";
import { useSpeaker } from "@/lib/tones/speaker";
import {
  buttonsFor,
  isInsistent,
  payloadOf,
  responseOf,
  type Notifier,
} from "./notifier.types";

const clickSchema = z.object({ payload: z.unknown(), action: z.string() });

// Browsers offer both only over TLS or on this machine's own address.
const supported = "Notification" in window && "serviceWorker" in navigator;

/** Through the worker, since only its notifications have buttons, and Chrome on Android has no others. */
let worker: Promise<ServiceWorkerRegistration> | undefined;

/** A browser can forget a notification that is still being shown when the list is read, so these take turns. */
async function inTurn(
  work: (registration: ServiceWorkerRegistration) => Promise<void>
): Promise<void> {
  const registration = await worker;
  if (registration)
    await navigator.locks.request("notifications", () => work(registration));
}

function close(filter?: GetNotificationOptions): Promise<void> {
  return inTurn(async (registration) => {
    for (const notification of await registration.getNotifications(filter))
      notification.close();
  });
}

export const notifier: Notifier = {
  loopsSound: false,
  openSettings: false,

  prepare(onResponse) {
    if ("serviceWorker" in navigator) {
      navigator.serviceWorker.onmessage = ({ data }) => {
        const click = clickSchema.safeParse(data).data;
        const response = click && responseOf(click.payload, click.action);
        if (response) void onResponse(response);
      };
      worker = startServiceWorker();
      worker.catch(console.warn);
    }
    return Promise.resolve();
  },

  status() {
    const permission = supported ? Notification.permission : "unsupported";
    return Promise.resolve({
      permission: permission === "default" ? "undecided" : permission,
      muted: false,
    });
  },

  async askPermission() {
    if (supported) await Notification.requestPermission();
  },

  async show(message) {
    const { id, channel, title, body, action } = message;
    const options = {
      body,
      tag: id,
      data: payloadOf(message),
      requireInteraction: isInsistent(channel),
      // The page plays the real tone once it may.
      silent: useSpeaker.getState().unlocked,
      actions: buttonsFor(action?.name).map((name) => ({
        action: name,
        title: t(`phone.action.${name}`),
      })),
    };
    if (supported && Notification.permission === "granted")
      await inTurn((registration) =>
        registration.showNotification(title, options)
      );
  },

  withdraw: (id) => close({ tag: id }),
  withdrawAll: () => close(),
};
