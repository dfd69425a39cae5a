import { durationWords, helpWords, nurseCallWords } from "@nurse-call/config";
import { placePhrases } from "@nurse-call/models";

export const en = {
  retry: "Try again",
  room: "Room {{code}}",
  ...nurseCallWords,
  /** These pages show no refusal, so they need only the places. */
  phrases: placePhrases,
  page: {
    connecting: { title: "Connecting", body: "This takes a moment." },
    unpaired: {
      title: "This screen is not set up",
      body: "It cannot call anyone yet. Ask a member of staff for its link or QR code.",
    },
    revoked: {
      title: "This screen has been switched off",
      body: "It cannot send or show calls. Ask a member of staff for a new link or QR code.",
    },
    spentLink: {
      title: "This link no longer works",
      body: "A link works once, and only for a short time. Ask a member of staff for a new one.",
    },
    unreachable: {
      title: "Not connected",
      body: "This screen is out of order, and keeps trying. Check the Wi-Fi.",
    },
    noRoom: {
      title: "This link has no room",
      body: "It was made for a wired system. Ask a member of staff for this room's own link.",
    },
    broken: {
      title: "This screen has stopped working",
      body: "Try again. If you need help now, use the call bell or call out.",
    },
    keepPairing: "Keep using this screen",
  },
  bedside: {
    title: "Nurse call",
    connected: "Connected",
    callNurse: "Call a nurse",
    progress: {
      unsent: "not sent",
      sending: "sending",
      sent: "sent",
      undelivered: "not received yet",
      delivered: "waiting for a nurse",
      attending: "{{name}} is on the way",
      cancelled: "cancelled",
    },
    clear: "I no longer need help",
    clearFailed: "That did not go through. Your call is still on.",
    status: {
      idle: {
        title: "What do you need?",
        body: "Touch a button to call a nurse.",
      },
      connecting: {
        title: "Connecting",
        body: "You can already touch a button.",
      },
      offline: {
        title: "Not connected",
        body: "This screen is out of order. Use the call bell, or call out for help.",
      },
      offlineAfterCall: {
        title: "Not connected",
        body: "Your call was sent before the connection was lost. If nobody comes, use the call bell or call out.",
      },
      outOfOrder: {
        title: "Calls cannot be taken",
        body: "This screen is out of order for now. Use the call bell, or call out for help.",
      },
      sending: { title: "Sending your call", body: "This takes a moment." },
      unsent: {
        title: "Your call has not been sent",
        body: "We keep trying. Use the call bell, or call out for help.",
      },
      refused: {
        title: "Your call has not been sent",
        body: "Use the call bell, or call out for help.",
      },
      undelivered: {
        title: "Your call was sent",
        body: "Nobody has received it yet. If it cannot wait, use the call bell or call out.",
      },
      partlyUndelivered: {
        title: "Your calls were sent",
        body: "If it cannot wait, use the call bell or call out.",
      },
      several: { title: "Your calls were sent", body: "" },
      delivered: {
        title: "Your call was sent",
        body: "It has reached a nurse's phone.",
      },
      attending: {
        title: "{{name}} is on the way",
        body: "Touch a button if you need anything else.",
      },
      clearNoted: {
        title: "Someone will still check on you",
        body: "Only a member of staff can end this kind of call.",
      },
      cleared: {
        title: "Your call was cancelled",
        body: "Touch a button if you need help again.",
      },
    },
  },
  duration: durationWords,
  wall: {
    title: "Wall board",
    live: "Live",
    summary: "{{waiting}} waiting · {{taken}} taken",
    calm: "No calls waiting",
    calls: "Calls",
    unknownPlace: "Location unknown",
    justNow: "Just now",
    waiting: "Waiting",
    forwarded: "Passed to {{name}}",
    taken: "{{name}} has it",
    overdue: "Overdue: {{name}}",
    help: helpWords,
    nobodyComing: "Nobody is coming yet",
    helpAnswered: "Help has answered",
    undelivered: "Nobody has received this",
    level: "Level {{level}}",
    more: "{{count}} more",
    someWaiting: "{{count}} waiting",
    allTaken: "{{count}} taken",
    newRelease: "Tap to update this board",
    duress: "Duress",
    placeOnPhone: "Check your phone",
    duressActive: "Nobody is responding yet",
    duressResponding: "Help is on the way",
    moreDuress_other: "Duress in {{count}} more places. Check your phone.",
    moreDuress_one: "Duress in 1 more place. Check your phone.",
    uncovered_one: "1 room is not covered",
    uncovered_other: "{{count}} rooms are not covered",
    stale: "Not live. Calls are not showing here.",
    staleSince:
      "The connection was lost at {{time}}. Use your phone and check the rooms.",
    lastKnown: "Unfinished at that time: {{places}}",
    outOfOrder: "Out of order. Calls cannot be taken.",
    outOfOrderAdvice:
      "The server cannot save, so phones will not ring either. Check the rooms, and tell your administrator.",
    stillUnfinished: "Still unfinished: {{places}}",
    neverLive:
      "This board is out of order: the server cannot be reached. Use your phone and check the rooms.",
    soundOff: "Sound is off. Tap to turn it on.",
    hush: "Quiet for {{minutes}} min",
    hushed: "Quiet for now",
  },
} as const;
