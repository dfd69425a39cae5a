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

/** A day on the ward. Many steps are refused, as they would be in life. */
export const wardDay = fc.array(
  fc.oneof(
    step(5, "press", {
      room,
      priority,
      reason: fc.constantFrom("pain", "drink"),
    }),
    step(2, "raise", { person, room, priority }),
    step(1, "clear", { room }),
    step(4, "accept", { person, pick }),
    step(3, "forward", { person, pick, to: person }),
    step(4, "answer", {
      person,
      pick,
      action: fc.constantFrom("decline", "decline", "escalate"),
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

export async function play(ward, move) {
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
  };
  const onCall = (client, action, body?) =>
    call &&
    client &&
    attempt(client, "POST", `/requests/${call.id}/${action}`, body);
  const onShift = (action, body?) =>
    shift &&
    attempt(admin, "POST", `/shift-assignments/${shift.id}/${action}`, body);
  const holder = Object.values(ward.people).find(
    ({ id }) => id === call?.assigneeId
  );

  switch (move.kind) {
    case "press":
      return ward.bedside(move.room).press(move.priority, move.reason);
    case "raise":
      return attempt(who, "POST", "/requests", {
        roomCode: move.room,
        priority: move.priority,
        reasonIcon: "pain",
      });
    case "clear":
      return attempt(
        ward.client((await ward.bedside(move.room).device()).key),
        "POST",
        "/bedside/clear"
      );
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
