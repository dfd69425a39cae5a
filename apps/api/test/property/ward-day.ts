import fc from "fast-check";

export const STAFF = {
  ana: "1-4",
  amy: "3-6",
  ben: "5-8",
  lee: "lead",
  far: "21-24",
  off: "off",
};

const person = fc.constantFrom(...Object.keys(STAFF));
const room = fc.constantFrom("1", "3", "5", "12B", "21");
const priority = fc.constantFrom(
  "emergency",
  "urgent",
  "assistance",
  "routine"
);
const pick = fc.nat(20);

const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

const reason = fc.constantFrom("pain", "drink");
const help = fc.constantFrom("hand", "team");
const patient = fc.constantFrom("Doyle", "Byrne", "Walsh");

/** What meets a press half-way: a clear, a change of patient, and taps that arrive late. */
const crossings = (room) => [
  step(1, "clear", { room, reason: fc.option(reason) }),
  step(1, "discharge", { room }),
  step(1, "rename", { room, patient, samePerson: fc.boolean() }),
  step(3, "tapOffline", { person, pick, sendsCount: fc.boolean() }),
  step(2, "reconnect"),
];

/** One room that keeps ringing, so that its presses and the taps that answer them cross often. */
export const busyRoom = fc.array(
  fc.oneof(
    step(7, "press", {
      room: fc.constant("3"),
      priority: fc.constantFrom("routine", "routine", "emergency"),
      reason,
    }),
    step(3, "accept", { person, pick }),
    step(1, "hold", { pick, action: fc.constantFrom("complete", "escalate") }),
    step(1, "wait", { seconds: fc.constantFrom(1, 30, 120) }),
    ...crossings(fc.constant("3"))
  ),
  { minLength: 25, maxLength: 30 }
);

/** A day on the ward. Many steps are refused, as they would be in life. */
export const wardDay = fc.array(
  fc.oneof(
    step(5, "press", { room, priority, reason }),
    step(2, "raise", { person, room, priority }),
    ...crossings(room),
    step(4, "accept", { person, pick }),
    step(1, "callForHelp", { person, room, help }),
    step(1, "askForHelp", { pick, help: fc.option(help) }),
    step(3, "forward", { person, pick, to: person }),
    step(4, "answer", {
      person,
      pick,
      action: fc.constantFrom("decline", "decline", "escalate", "join"),
    }),
    step(2, "hold", {
      pick,
      action: fc.constantFrom("keep", "complete", "escalate"),
    }),
    step(2, "startShift", {
      person,
      rooms: fc.constantFrom("1-4", "5-8", "float"),
      minutes: fc.constantFrom(3, 15, 480),
    }),
    step(2, "endShift", { person }),
    step(2, "break", {
      person,
      cover: fc.option(person),
      minutes: fc.constantFrom(2, 30),
    }),
    step(1, "resume", { person }),
    step(2, "giveRoom", { person, to: person, pick }),
    step(2, "setRooms", {
      person,
      rooms: fc.uniqueArray(room, { maxLength: 3 }),
    }),
    step(2, "togglePhone", { person }),
    step(1, "toggleSignIn", { person }),
    step(1, "restart", { seconds: fc.constantFrom(0, 45, 400) }),
    step(7, "wait", { seconds: fc.constantFrom(1, 5, 11, 30, 120, 300) })
  ),
  { minLength: 25, maxLength: 40 }
);

/** `unsent` holds the taps that are waiting on phones in a dead spot. */
export async function play(ward, move, presses, unsent) {
  const { admin } = ward;
  const who = ward.people[move.person];
  const calls = await admin.list("/requests?scope=site");
  const call = calls.toSorted((a, b) => a.roomCode.localeCompare(b.roomCode))[
    move.pick % calls.length
  ];
  const shifts = await admin.list("/shift-assignments");
  const shiftOf = (name) =>
    shifts.find(({ userId }) => userId === ward.people[name]?.id);
  const shift = shiftOf(move.person);
  const attempt = async (client, method, path, body?) => {
    const { status } = await client.send(method, path, body);
    if (status >= 500) throw new Error(`${method} ${path} gave ${status}`);
    return status < 300;
  };
  /** Taps now, and gives the function that sends it. */
  const tap = (client, action, body?) => {
    const tappedAt = presses.now();
    return async () => {
      if (!call || !client) return;
      const path = `/requests/${call.id}/${action}`;
      if (!(await attempt(client, "POST", path, body))) return;
      if (action === "complete") presses.completed(call.id, tappedAt);
      if (action === "escalate" || body?.kind) presses.askedForHelp(call.id);
    };
  };
  const onCall = (client, action, body?) => tap(client, action, body)();
  const roomPath = `/rooms/${ward.rooms[move.room]?.id}`;
  const onShift = (action, body?) =>
    shift &&
    attempt(admin, "POST", `/shift-assignments/${shift.id}/${action}`, body);
  const holder = Object.values(ward.people).find(
    ({ id }) => id === call?.assigneeId
  );

  switch (move.kind) {
    case "press":
      return presses.pressed(
        move,
        (await ward.bedside(move.room).press(move.priority, move.reason)).id
      );
    case "discharge":
      presses.admit(move.room, "");
      return admin.post(`${roomPath}/discharge`);
    case "rename":
      if (move.samePerson) presses.stayIn(move.room).name = move.patient;
      else presses.admit(move.room, move.patient);
      return admin.patch(`${roomPath}/occupant`, {
        patientLabel: move.patient,
        samePerson: move.samePerson,
      });
    case "tapOffline": {
      const seen = {
        tappedAt: ward.timeIn({}),
        pressCount: move.sendsCount ? call?.pressCount : undefined,
      };
      const nurse = call?.state === "accepted" ? holder : who;
      unsent.push(
        tap(nurse, "accept", seen),
        tap(nurse, "complete", { ...seen, outcomeCode: "care_given" })
      );
      // Nothing else happens in the same millisecond as a tap.
      return ward.clock.advance({ milliseconds: 1 });
    }
    case "reconnect":
      for (const send of unsent.splice(0)) await send();
      return;
    case "raise":
      return attempt(who, "POST", "/requests", {
        roomCode: move.room,
        priority: move.priority,
        reasonIcon: "pain",
      });
    case "clear":
      presses.cleared(move);
      return attempt(
        ward.client((await ward.bedside(move.room).device()).key),
        "POST",
        "/bedside/clear",
        { reasonIcon: move.reason }
      );
    case "callForHelp":
      return attempt(who, "POST", "/requests", {
        roomCode: move.room,
        help: move.help,
      });
    case "askForHelp":
      return onCall(holder, "help", { kind: move.help });
    case "accept":
      return onCall(who, "accept");
    case "forward":
      return onCall(holder ?? who, "forward", {
        toUserId: ward.people[move.to].id,
      });
    case "answer":
      return onCall(who, move.action);
    case "hold":
      return onCall(holder, move.action, { outcomeCode: "care_given" });
    case "startShift": {
      const { id: assignmentId } = await ward.assignment(move.rooms);
      return attempt(who, "POST", "/shift-assignments", {
        assignmentId,
        endsAt: ward.timeIn({ minutes: move.minutes }),
        replacesId: shift?.id,
      });
    }
    case "endShift":
      return onShift("end");
    case "break":
      return onShift("break", {
        minutes: move.minutes,
        coverUserId: ward.people[move.cover]?.id,
      });
    case "resume":
      return onShift("resume");
    case "giveRoom": {
      // A room with a call in it, where the person has one.
      const held = shift?.roomIds ?? [];
      const calling = calls.find(({ roomId }) => held.includes(roomId));
      return onShift("move-rooms", {
        roomIds: [calling?.roomId ?? held[move.pick % held.length]],
        toId: shiftOf(move.to)?.id,
      });
    }
    case "setRooms":
      return (
        shift &&
        admin.patch(`/shift-assignments/${shift.id}`, {
          roomIds: move.rooms.map((code) => ward.rooms[code].id),
        })
      );
    case "togglePhone":
      return who.phone.isConnected
        ? who.disconnect()
        : who.token && who.connect();
    case "toggleSignIn":
      if (!who.token) return who.signIn().then(() => who.connect());
      await who.post("/auth/logout");
      who.token = undefined;
      return who.phone.closed();
    case "restart":
      return ward.restart({ downFor: { seconds: move.seconds } });
    case "wait":
      return ward.clock.advance({ seconds: move.seconds });
  }
}
