import { DAY_MS } from "@nurse-call/models";
import { X509Certificate } from "node:crypto";
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { hostname, networkInterfaces } from "node:os";
import { join } from "node:path";
import QRCode from "qrcode";
import { prepareDataFolder } from "../db/data-folder";
import { union } from "../rules/sets";
import type { Credentials } from "../server/listener";
import type { LanCertificates } from "./lan-certificate";

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|podman|vmnet)/;
const HOST_NAME = /^[a-z0-9]([a-z0-9.-]*[a-z0-9])?$/;
// Half the overlap, so that a phone whose clock is days out accepts either certificate.
const CHANGE_OVER_MS = 16 * DAY_MS;

export function lanAddresses(): string[] {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
}

export function credentialsAt(
  { key, certificates }: LanCertificates,
  now: number
): Credentials {
  const cert = certificates.findLast(
    (pem, year) =>
      year === 0 ||
      Date.parse(new X509Certificate(pem).validFrom) + CHANGE_OVER_MS <= now
  );
  return { key, cert: cert ?? "" };
}

/** Certificates are kept by address, so a server that gets its old address back is trusted again. */
export async function provideLanCertificates(
  dataDir: string,
  addresses: string[]
): Promise<{ address: string; isNew: boolean; stored: LanCertificates }> {
  const fileOf = (address: string) =>
    join(dataDir, `lan-${encodeURIComponent(address)}.json`);
  const known = addresses.find((address) => existsSync(fileOf(address)));
  const address = known ?? addresses[0];
  if (address === undefined)
    throw new Error("This machine has no network address. Connect it first.");

  const file = fileOf(address);
  if (known === undefined) {
    const { makeLanCertificates } = await import("./lan-certificate");
    const machine = hostname()
      .toLowerCase()
      .replace(/\.local$/, "");
    const names = HOST_NAME.test(machine) ? [`${machine}.local`] : [];
    const others = union(addresses, names, ["localhost", "127.0.0.1"]);
    const made = await makeLanCertificates(
      [address, ...others.filter((name) => name !== address)],
      Date.now()
    );
    prepareDataFolder(dataDir);
    writeFileSync(`${file}.partial`, JSON.stringify(made), { flush: true });
    renameSync(`${file}.partial`, file);
  }
  const stored = JSON.parse(readFileSync(file, "utf8")) as LanCertificates;
  return { address, isNew: known === undefined, stored };
}

export async function stepsToTrust(
  origin: string,
  authority: string
): Promise<string> {
  const link = `${origin}/certificate.crt`;
  const code = await QRCode.toString(link, { type: "terminal", small: true });
  return `Each phone, tablet and computer must trust this server once.

${code}
1. Scan the code, or open ${link}
   The browser warns that it does not know the server yet. Go on, and save the file.
2. Install the file.
   Android   Settings > search "CA certificate" > Install anyway > choose the file
   iPhone    Settings > Profile Downloaded > Install, then General > About >
             Certificate Trust Settings > turn "Nurse Call" on
   Windows   Open it > Install Certificate > Trusted Root Certification Authorities
   Mac       Open it, find "Nurse Call" in Keychain Access > Trust > Always Trust
3. In the certificate's details, check that its SHA-256 fingerprint is
   ${new X509Certificate(authority).fingerprint256}
   If it is not, remove it.

On Android that covers the browser. The installed app needs the file built in, as NURSE_CALL_CA_FILE.
The certificate is good for this server alone. Have the router keep this machine's address fixed.
`;
}
