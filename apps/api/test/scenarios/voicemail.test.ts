import { randomUUID } from "node:crypto";
import {
  addRole,
  clips,
  dial,
  leaveVoicemail,
  voicemailForm,
} from "../support/voice";
import { openWard } from "../support/ward";

async function missedCall() {
  const ward = await openWard({
    ana: "1-4",
    pia: "float",
    pat: "float",
    lee: "lead",
  });
  const call = await dial(ward.people.ana, "person", ward.people.pia);
  await ward.clock.advance({ seconds: 20 });
  return { ward, call, ...ward.people };
}

test("a clip left while the second holder rings ends the call and goes to the first", async () => {
  const ward = await openWard({ ana: "1-4", pia: "float" });
  await ward.clock.advance({ seconds: 1 });
  await ward.addPerson("pat", "float");
  const { ana, pia, pat } = ward.people;
  const call = await dial(
    ana,
    "role",
    await addRole(ward, "Pharmacist", ["pia", "pat"])
  );
  await ward.clock.advance({ seconds: 21 });
  const left = await leaveVoicemail(ana, call);
  await ward.settle();
  expect(await pia.list("/voicemail")).toEqual([left]);
  expect(left).toMatchObject({
    toUserId: pia.id,
    fromName: "Ana",
    durationSec: 4,
    played: false,
  });
  expect(pia.phone.framesOf("voicemail.new")).toHaveLength(1);
  expect(await pat.list("/voicemail")).toEqual([]);
  expect(pat.phone.framesOf("call.changed").at(-1).call).toMatchObject({
    state: "voicemail",
    ringing: null,
  });

  expect((await pia.get("/unread")).voicemail).toBe(1);
  expect(
    (await ana.refused("POST", `/voicemail/${left.id}/played`)).status
  ).toBe(403);
  expect((await pia.post(`/voicemail/${left.id}/played`)).played).toBe(true);
  expect((await pia.get("/unread")).voicemail).toBe(0);
});

test("only its two parties fetch the audio, whole or by Range, also after a restart", async () => {
  const { ward, call, ana, pia, lee } = await missedCall();
  const { audioRef } = await leaveVoicemail(ana, call, { audio: clips.m4a });
  await ward.restart();
  const size = clips.m4a.length;
  const fetchRange = async (Range) => {
    const { status, headers, bytes } = await pia.send(
      "GET",
      audioRef,
      undefined,
      { Range }
    );
    return [status, headers["content-range"], bytes];
  };
  const whole = await ana.send("GET", audioRef);
  expect([whole.status, whole.headers["content-type"], whole.bytes]).toEqual([
    200,
    "audio/mp4",
    clips.m4a,
  ]);
  expect(await fetchRange("bytes=0-1")).toEqual([
    206,
    `bytes 0-1/${size}`,
    clips.m4a.subarray(0, 2),
  ]);
  expect(await fetchRange("bytes=-3")).toEqual([
    206,
    `bytes ${size - 3}-${size - 1}/${size}`,
    clips.m4a.subarray(-3),
  ]);
  expect((await fetchRange(`bytes=${size}-`)).slice(0, 2)).toEqual([
    416,
    `bytes */${size}`,
  ]);
  for (const outsider of [lee, ward.admin])
    expect((await outsider.refused("GET", audioRef)).status).toBe(403);
});

test("a wrong type, length, size or sender is refused clearly, and the call can still take a clip", async () => {
  const { call, ana, pia } = await missedCall();
  const refusal = async (more, sender = ana) => {
    const { status, message } = await sender.refused(
      "POST",
      "/voicemail",
      ...(await voicemailForm(call, more))
    );
    return `${status} ${message}`;
  };
  for (const audio of [Buffer.from("<html>not sound</html>"), Buffer.alloc(0)])
    expect(await refusal({ audio })).toBe(
      "400 A voicemail is AAC in MP4, or Opus in WebM."
    );
  expect(await refusal({ audio: "text" })).toBe(
    "400 Attach the recording as a file."
  );
  for (const durationSec of ["0", "0.4", "61", "long", ""])
    expect(await refusal({ durationSec })).toBe(
      "400 A voicemail is 1 to 60 seconds long."
    );
  expect(await refusal({}, pia)).toBe(
    "403 Only the caller can leave a voicemail."
  );
  expect(
    (await ana.refused("POST", "/voicemail", { callRecordId: call.id })).status
  ).toBe(400);
  const tooLarge = { "Content-Length": 3 * 1024 * 1024, Connection: "close" };
  expect((await ana.refused("POST", "/voicemail", "", tooLarge)).status).toBe(
    413
  );
  expect(
    (
      await leaveVoicemail(ana, call, {
        durationSec: "60",
        audio: clips.android,
      })
    ).audioRef
  ).toMatch(/\.m4a$/);
});

test("a retried upload leaves one clip, and an answered call takes none", async () => {
  const { call, ana, pia } = await missedCall();
  const key = { "Idempotency-Key": randomUUID() };
  const upload = async () => {
    const [body, headers] = await voicemailForm(call);
    return ana.post("/voicemail", body, { ...headers, ...key });
  };
  expect(await upload()).toEqual(await upload());
  expect(
    (await ana.refused("POST", "/voicemail", ...(await voicemailForm(call))))
      .code
  ).toBe("voicemail_left");
  expect(await pia.list("/voicemail")).toHaveLength(1);

  const answered = await dial(ana, "person", pia);
  await pia.post(`/calls/${answered.id}/answer`);
  expect(
    (
      await ana.refused(
        "POST",
        "/voicemail",
        ...(await voicemailForm(answered))
      )
    ).code
  ).toBe("answered");
});
