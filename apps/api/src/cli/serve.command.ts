import { Command, InvalidArgumentError, Option } from "commander";
import proxyAddress from "proxy-addr";
import { z } from "zod";
import { iceServersFrom } from "../lib/ice-servers";
import { originOf } from "../server/listener";
import { offerFirstRun } from "../services/accounts/auth.service";
import { stepsToTrust } from "./lan";
import { checkedBy, chosenDatabase, dataOption, portOption } from "./options";
import { serveUntilStopped } from "./run-server";
import { chooseTransport, type TransportOptions } from "./transport";

const SHORTEST_METRICS_TOKEN = 16;

const hostSchema = z.string().min(1, "Give an address, such as 0.0.0.0.");
const publicUrlSchema = z
  .url({ protocol: /^https$/, error: "Give an address that starts https://." })
  .transform((text) => new URL(text));

function parseProxies(list: string): string[] {
  const proxies = list.split(",").map((proxy) => proxy.trim());
  try {
    proxyAddress.compile(proxies);
  } catch {
    throw new InvalidArgumentError(
      "Give IP addresses or ranges, such as 10.0.0.5,10.0.1.0/24."
    );
  }
  return proxies;
}

function metricsToken(): string | undefined {
  const token = process.env.NURSE_CALL_METRICS_TOKEN;
  if (token && (token.length < SHORTEST_METRICS_TOKEN || /\s/.test(token)))
    throw new Error(
      `NURSE_CALL_METRICS_TOKEN needs at least ${SHORTEST_METRICS_TOKEN} characters, and no spaces.`
    );
  return token;
}

async function serve(options: TransportOptions & { port: number }) {
  const { host, tls, publicHost, hasNewCertificate } =
    await chooseTransport(options);
  const settings = {
    host,
    port: options.port,
    tls,
    proxies: options.proxy,
    metricsToken: metricsToken(),
    iceServers: iceServersFrom(process.env),
    location: chosenDatabase(options.data),
  };
  await serveUntilStopped(settings, async ({ port, engine }) => {
    const origin =
      options.publicUrl?.origin ?? originOf(Boolean(tls), publicHost, port);
    const code = await offerFirstRun(engine);
    const lines = [
      tls?.authority && (await stepsToTrust(origin, tls.authority)),
      hasNewCertificate &&
        "This certificate is new. A device that trusted an earlier one must trust this one too.\n",
      `Nurse Call is at ${origin}/app/`,
      code &&
        `To create your site, open this link. It works once, for 24 hours:\n${origin}/app/first-run#${code}`,
    ];
    console.log(lines.filter(Boolean).join("\n"));
    return undefined;
  });
}

export const serveCommand = new Command("serve")
  .description("run the API and both web apps")
  .addOption(portOption())
  .option(
    "--host <address>",
    "the address to listen on (default: 127.0.0.1, or 0.0.0.0 with --lan)",
    checkedBy(hostSchema)
  )
  .addOption(dataOption())
  .option("--cert <file>", "the TLS certificate with its chain, in PEM")
  .option("--key <file>", "the certificate's key, in PEM")
  .option(
    "--proxy <addresses>",
    "the TLS proxies in front, as addresses or ranges between commas",
    parseProxies
  )
  .addOption(
    new Option(
      "--lan",
      "serve the local network, with a certificate made for this server"
    ).conflicts(["cert", "key", "proxy"])
  )
  .option(
    "--public-url <url>",
    "where people reach the server, for the links that it prints",
    checkedBy(publicUrlSchema)
  )
  .action(serve);
