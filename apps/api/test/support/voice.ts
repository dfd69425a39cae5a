/** A form as the bytes and headers that `Client.send` takes. */
export async function multipart(fields: Record<string, string | Buffer>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    form.set(name, typeof value === "string" ? value : new Blob([value]));
  const encoded = new Response(form);
  return [
    Buffer.from(await encoded.arrayBuffer()),
    { "Content-Type": encoded.headers.get("Content-Type") },
  ] as const;
}

// The server reads only the container, so a clip here is a real header and then filler.
const filler = Buffer.alloc(400, "sound");
export const clips = {
  webm: Buffer.concat([
    Buffer.from(
      "1a45dfa39f4286810142f7810142f2810442f381084282847765626d4287810442858102",
      "hex"
    ),
    filler,
  ]),
  m4a: Buffer.concat([
    Buffer.from("\0\0\0\x18ftypM4A \0\0\0\0M4A isom"),
    filler,
  ]),
  android: Buffer.concat([
    Buffer.from("\0\0\0\x18ftypmp42\0\0\0\0isommp42"),
    filler,
  ]),
};

export function dial(caller, targetType: string, target) {
  return caller.post("/calls", { targetType, targetId: target.id });
}

export function voicemailForm(call, more = {}) {
  return multipart({
    callRecordId: call.id,
    durationSec: "4",
    audio: clips.webm,
    ...more,
  });
}

export async function leaveVoicemail(caller, call, more = {}) {
  return caller.post("/voicemail", ...(await voicemailForm(call, more)));
}

/** Makes a role and gives it to these people. */
export async function addRole(ward, name: string, holders: string[]) {
  const role = await ward.admin.post("/roles", { name, iconKey: "pharmacist" });
  for (const holder of holders)
    await ward.admin.patch(`/users/${ward.people[holder].id}`, {
      roleIds: [role.id],
    });
  return role;
}
