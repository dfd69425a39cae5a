import pino from "pino";
import { startServer } from "../../src/server/server";
import { Client } from "./client";

/** A second node on the ward's database. The ward then settles and closes both. */
export async function addNode(ward, clock = ward.clock) {
  const first = ward.server;
  const second = await startServer({
    location: ward.database.location,
    host: "127.0.0.1",
    port: 0,
    clock,
    log: pino({ level: "error" }, { write: (line) => ward.errors.push(line) }),
  });
  ward.server = {
    ...first,
    async idle() {
      for (const node of [second, first, second]) await node.idle();
    },
    close: () => Promise.all([first.close(), second.close()]),
  };
  return {
    ...second,
    as: (person) => new Client(() => second.url, person.token),
    async connect(person) {
      await person.phone.disconnect();
      await person.phone.connect(second.url, person.token);
    },
    async close() {
      ward.server = first;
      await second.close();
    },
  };
}
