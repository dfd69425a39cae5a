import { DAY_MS } from "@nurse-call/models";
import { createPrivateKey, X509Certificate } from "node:crypto";
import { once } from "node:events";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { get } from "node:https";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { WebSocket } from "ws";
import { credentialsAt, provideLanCertificates } from "../../src/cli/lan";
import { chooseTransport } from "../../src/cli/transport";
import { serve } from "../support/cli-process";
import { withProcesses } from "../support/with-processes";

const newFolder = withProcesses();

async function fetchTrusting(ca: string | undefined, url: string, more = {}) {
  const [answer] = await once(
    get(url, { ca, agent: false, ...more }),
    "response"
  );
  return { headers: answer.headers, body: await text(answer) };
}

test("listening beyond loopback needs a certificate and key, or a stated proxy", async () => {
  const choose = (options) => chooseTransport({ data: "unused", ...options });
  for (const host of [
    "0.0.0.0",
    "::",
    "10.0.0.5",
    "ward.example",
    "127.0.0.1.example",
  ])
    await expect(choose({ host })).rejects.toThrow("in the clear");
  for (const host of ["127.0.0.1", "::1", "localhost"])
    expect(await choose({ host })).toEqual({ host, publicHost: host });
  expect(await choose({ host: "10.0.0.5", proxy: ["10.0.0.4"] })).toMatchObject(
    { host: "10.0.0.5" }
  );
  await expect(choose({ cert: "cert.pem" })).rejects.toThrow("go together");
  await expect(choose({ cert: "none.pem", key: "none.pem" })).rejects.toThrow(
    "not a PEM certificate"
  );
});

test("--lan serves pages and sockets under a certificate that it offers, with a QR code and the steps", async () => {
  const data = newFolder();
  const server = await serve(["--lan", "--host", "127.0.0.1", "--data", data]);
  const { isNew, stored } = await provideLanCertificates(data, ["127.0.0.1"]);
  const { authority } = stored;
  expect(isNew).toBe(false);
  expect(server.stdout).toMatch(/[▀▄█]{5}/);
  expect(server.stdout).toContain(`${server.url}/certificate.crt`);
  expect(server.stdout).toContain(
    new X509Certificate(authority).fingerprint256
  );

  const offered = await fetchTrusting(
    authority,
    `${server.url}/certificate.crt`
  );
  expect(offered.body).toBe(authority);
  expect(offered.headers["strict-transport-security"]).toBeUndefined();
  await expect(fetchTrusting(undefined, server.url)).rejects.toThrow(
    "certificate"
  );
  await expect(
    fetchTrusting(authority, server.url, { servername: "bank.example" })
  ).rejects.toThrow("altnames");

  const socket = new WebSocket(`${server.url.replace("http", "ws")}/ws`, {
    ca: authority,
  });
  await once(socket, "open");
  socket.send(JSON.stringify({ type: "hello", token: "unknown" }));
  expect((await once(socket, "close"))[0]).toBe(4401);
});

test("the --lan authority's key is not kept, and a certificate for the server is ready on every day of ten years", async () => {
  const data = newFolder();
  const { stored } = await provideLanCertificates(data, ["192.168.7.20"]);
  const authority = new X509Certificate(stored.authority);
  const onDisk = readdirSync(data).map((name) =>
    readFileSync(join(data, name), "utf8")
  );
  expect(onDisk.join().match(/BEGIN PRIVATE KEY/g)).toHaveLength(1);
  expect(authority.checkPrivateKey(createPrivateKey(stored.key))).toBe(false);

  for (let day = 0; day < 3650; day += 23) {
    const now = Date.now() + day * DAY_MS;
    const leaf = new X509Certificate(credentialsAt(stored, now).cert);
    expect(leaf.ca).toBe(false);
    expect(leaf.verify(authority.publicKey)).toBe(true);
    expect(leaf.checkIP("192.168.7.20")).toBeDefined();
    expect(Date.parse(leaf.validFrom)).toBeLessThan(now - DAY_MS);
    expect(Date.parse(leaf.validTo)).toBeGreaterThan(now + 7 * DAY_MS);
  }

  const moved = await provideLanCertificates(data, ["192.168.7.99"]);
  const back = await provideLanCertificates(data, ["10.8.0.2", "192.168.7.20"]);
  expect(moved.isNew).toBe(true);
  expect(back).toEqual({ address: "192.168.7.20", isNew: false, stored });
});

test("--cert and --key serve over TLS and tell browsers to insist on it", async () => {
  const folder = newFolder();
  const { stored } = await provideLanCertificates(folder, ["127.0.0.1"]);
  const options = Object.entries(credentialsAt(stored, Date.now())).flatMap(
    ([name, pem]) => {
      writeFileSync(join(folder, name), pem);
      return [`--${name}`, join(folder, name)];
    }
  );
  const server = await serve([...options, "--data", newFolder()]);
  expect(
    await fetchTrusting(stored.authority, `${server.url}/health`)
  ).toMatchObject({
    body: '{"status":"ok"}',
    headers: { "strict-transport-security": "max-age=31536000" },
  });
});
