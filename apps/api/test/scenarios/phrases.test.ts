import { openWard } from "../support/ward";

const RAISE = { roomCode: "3", priority: "routine", reasonIcon: "drink" };

test("a refusal has a finer code with values beside its English, and so has each field", async () => {
  const { ana } = (await openWard({ ana: "1-4" })).people;
  const refusalOf = (change) =>
    ana.refused("POST", "/requests", { ...RAISE, ...change });

  const noRoom = { code: "directory.room_unknown", values: { room: "99" } };
  expect(await refusalOf({ roomCode: "99" })).toEqual({
    status: 400,
    code: "unknown_room",
    message: "There is no room 99.",
    phrase: noRoom,
    fields: { roomCode: "There is no room 99." },
    fieldPhrases: { roomCode: noRoom },
  });

  const noPriority = { code: "field.priority", values: {} };
  expect(await refusalOf({ priority: "soon", note: "a".repeat(501) })).toEqual({
    status: 400,
    code: "invalid",
    message: "Choose a priority.",
    phrase: noPriority,
    fields: {
      priority: "Choose a priority.",
      note: "The note can be at most 500 characters.",
    },
    fieldPhrases: {
      priority: noPriority,
      note: { code: "text.note.too_long", values: { count: 500 } },
    },
  });

  const zods = 'Check scope. Invalid option: expected one of "mine"|"site".';
  expect(await ana.refused("GET", "/requests?scope=all")).toEqual({
    status: 400,
    code: "invalid",
    message: zods,
    phrase: { code: "request.check_field", values: { field: "scope" } },
    fields: { scope: zods },
    fieldPhrases: { scope: { code: "field.not_an_option", values: {} } },
  });
});

test("a name that looks like a template stays text in a refusal", async () => {
  const { admin } = await openWard({});
  const { id: wardId } = await admin.post("/wards", { name: "{{room}} $&" });
  await admin.post("/rooms", { wardId, code: "7" });
  expect(
    await admin.refused("POST", "/rooms", { wardId, code: "7" })
  ).toMatchObject({ message: "{{room}} $& already has a room 7." });
});

test("a duress location comes in parts, in the event, its timeline and its report, as it was then", async () => {
  const ward = await openWard({ ana: "1-2" }, { strict: false });
  const { ana } = ward.people;
  const event = await ana.post("/duress", {});
  const guessed = {
    wards: [{ wardName: "Ward A", roomCodes: ["1", "2"] }],
    text: null,
  };
  expect(event.locationParts).toEqual(guessed);

  const room = ward.rooms["3"];
  await ana.post("/duress", { roomId: room.id, locationText: "by the sink" });
  await ward.admin.patch(`/wards/${room.wardId}`, { name: "Oak" });
  const chosen = {
    locationText: "Ward A, room 3, by the sink",
    locationParts: {
      wards: [{ wardName: "Ward A", roomCodes: ["3"] }],
      text: "by the sink",
    },
  };
  const detail = await ana.get(`/duress/${event.id}`);
  expect(detail).toMatchObject(chosen);
  expect(
    detail.timeline.flatMap(({ details }) => details.locationParts ?? [])
  ).toEqual([guessed, chosen.locationParts]);
  const day = event.createdAt.slice(0, 10);
  expect(
    await ward.admin.list(`/reports/records?type=duress&from=${day}&to=${day}`)
  ).toMatchObject([chosen]);
});
