import { readFileSync } from "node:fs";
import { BlockList, isIP, isIPv6 } from "node:net";
import { createSecureContext } from "node:tls";
import type { Credentials } from "../server/listener";
import type { ServerOptions } from "../server/server";
import { credentialsAt, lanAddresses, provideLanCertificates } from "./lan";

export interface TransportOptions {
  host?: string;
  data: string;
  cert?: string;
  key?: string;
  proxy?: string[];
  lan?: boolean;
  publicUrl?: URL;
}

interface Transport extends Pick<ServerOptions, "host" | "tls"> {
  /** Where people reach it, as far as the server can tell. */
  publicHost: string;
  hasNewCertificate?: boolean;
}

const loopback = new BlockList();
loopback.addSubnet("127.0.0.0", 8);
loopback.addAddress("::1", "ipv6");

function isLoopback(host: string): boolean {
  if (!isIP(host)) return host === "localhost";
  return loopback.check(host, isIPv6(host) ? "ipv6" : "ipv4");
}

function addressesBehind(host: string): string[] {
  return ["0.0.0.0", "::"].includes(host) ? lanAddresses() : [host];
}

function readCredentials(certFile: string, keyFile: string): Credentials {
  try {
    const credentials = {
      cert: readFileSync(certFile, "utf8"),
      key: readFileSync(keyFile, "utf8"),
    };
    if (!credentials.cert || !credentials.key) throw new Error("One is empty.");
    createSecureContext(credentials);
    return credentials;
  } catch (cause) {
    throw new Error(
      `${certFile} and ${keyFile} are not a PEM certificate and its key.`,
      { cause }
    );
  }
}

async function lanTransport(options: TransportOptions): Promise<Transport> {
  const { host = "0.0.0.0", data, publicUrl } = options;
  const { address, isNew, stored } = await provideLanCertificates(
    data,
    publicUrl
      ? [publicUrl.hostname.replace(/^\[|\]$/g, "")]
      : addressesBehind(host)
  );
  const read = () => credentialsAt(stored, Date.now());
  return {
    host,
    publicHost: address,
    tls: { read, authority: stored.authority },
    hasNewCertificate: isNew,
  };
}

/** Decides how to listen. Nothing leaves this machine in the clear unless a TLS proxy is stated. */
export async function chooseTransport(
  options: TransportOptions
): Promise<Transport> {
  if (options.lan) return lanTransport(options);
  const { host = "127.0.0.1", cert, key, proxy } = options;
  const publicHost = addressesBehind(host)[0] ?? "localhost";
  if (cert && key) {
    const read = () => readCredentials(cert, key);
    read();
    return { host, publicHost, tls: { read } };
  }
  if (cert ?? key) throw new Error("--cert and --key go together.");
  if (!proxy && !isLoopback(host))
    throw new Error(
      `Listening on ${host} would send passwords and patient data over the network in the clear. Add one of:
  --cert FILE --key FILE   your own certificate
  --proxy ADDRESS          a TLS proxy in front
  --lan                    a certificate made for this server`
    );
  return { host, publicHost };
}
