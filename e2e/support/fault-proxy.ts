import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import type { Ward } from "../../apps/api/test/support/ward";

/** A loopback TCP proxy in front of a test server, which fails the ways that ward Wi-Fi does. */
export async function startFaultProxy(ward: Ward) {
  const { port } = ward.server;
  const sockets = new Set<Socket>();
  let fault: "none" | "silent" | "cut" = "none";
  let losingRepliesTo: RegExp | null = null;
  let lostReplies = 0;

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer({ noDelay: true }, (phone) => {
    if (fault === "cut") return void phone.destroy();
    const upstream = connect({ port, host: "127.0.0.1", noDelay: true });
    let loseReply = false;
    let lostBytes = false;
    // A stream with a gap in it can never go on.
    const passes = () => !(lostBytes ||= fault !== "none");
    for (const [socket, other] of [
      [phone, upstream],
      [upstream, phone],
    ]) {
      sockets.add(socket);
      socket.on("error", () => undefined);
      socket.on("close", () => {
        sockets.delete(socket);
        if (fault !== "silent" && !lostBytes) other.destroySoon();
      });
    }
    phone.on("data", (bytes) => {
      loseReply ||= losingRepliesTo?.test(bytes.toString("latin1")) ?? false;
      if (!passes()) return;
      if (upstream.destroyed) phone.destroy();
      else upstream.write(bytes);
    });
    upstream.on("data", (bytes) => {
      if (loseReply) {
        lostReplies++;
        phone.destroy();
      } else if (passes()) {
        phone.write(bytes);
      }
    });
  });
  await once(server.listen(0, "127.0.0.1").unref(), "listening");

  return {
    /** Give this to `phoneOf` in place of the ward. */
    ward: {
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      people: ward.people,
      admin: ward.admin,
    } as Ward,
    /** The server gets a matching request and acts on it, and its answer never arrives. */
    loseRepliesTo(request: RegExp) {
      losingRepliesTo = request;
    },
    lostReplies: () => lostReplies,
    /** Nothing passes and nothing closes. */
    goSilent() {
      fault = "silent";
    },
    /** Every connection ends, and new ones are refused. */
    cut() {
      fault = "cut";
      dropConnections();
    },
    mend() {
      fault = "none";
      losingRepliesTo = null;
    },
    close() {
      server.close();
      dropConnections();
    },
  };
}
