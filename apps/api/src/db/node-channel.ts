import { CompiledQuery } from "kysely";
import pg from "pg";
import { connectionSettings } from "./postgres";
import type { Db } from "./tables";

const CHANNEL = "nurse_call";
// NOTIFY refuses 8,000 bytes.
const PART_LENGTH = 7900;
/** Each listening node holds this advisory lock, shared, so that a newcomer can count them. */
const LISTENER_LOCK = 724_301;

const NOTIFY = "select pg_notify($1, part) from unnest($2::text[]) as part";

/**
 * PostgreSQL delivers a transaction's notifications together, in order, when it commits.
 * So a message of any size travels as parts, each saying how many are still to come.
 */
function partsOf(message: unknown): string[] {
  const text = Buffer.from(JSON.stringify(message)).toString("base64");
  const count = Math.ceil(text.length / PART_LENGTH);
  return Array.from(
    { length: count },
    (_, index) =>
      `${count - index - 1} ${text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)}`
  );
}

export interface Listener {
  /** How many other nodes were listening when this one began. */
  others: number;
  send(message: unknown): Promise<void>;
  close(): void;
}

export interface NodeChannel {
  /** Every node hears it, this one too, once `db` has committed and in the order of commits. */
  send(db: Db, message: unknown): Promise<void>;
  listen(
    onMessage: (message: unknown) => void,
    onLost: (error: unknown) => void
  ): Promise<Listener>;
}

/** How the nodes that share a PostgreSQL database talk to each other. */
export function nodeChannel(url: string): NodeChannel {
  return {
    async send(db, message) {
      await db.executeQuery(
        CompiledQuery.raw(NOTIFY, [CHANNEL, partsOf(message)])
      );
    },
    async listen(onMessage, onLost) {
      const client = new pg.Client({
        ...connectionSettings(url),
        fallback_application_name: "nurse-call listener",
        query_timeout: 30_000,
      });
      let isOpen = false;
      let gathered = "";
      const close = () => {
        isOpen = false;
        void client.end();
        client.connection.stream.destroy();
      };
      const lose = (error: unknown) => isOpen && onLost(error);
      client.on("error", lose).on("notification", ({ payload = "" }) => {
        const [toCome, part] = payload.split(" ");
        gathered += part;
        if (toCome !== "0") return;
        const text = Buffer.from(gathered, "base64").toString();
        gathered = "";
        try {
          if (isOpen) onMessage(JSON.parse(text));
        } catch (error) {
          lose(error);
        }
      });
      try {
        await client.connect();
        await client.query(
          `listen ${CHANNEL}; select pg_advisory_lock_shared(${LISTENER_LOCK})`
        );
        const { rowCount } = await client.query(
          `select from pg_locks join pg_database on pg_database.oid = database
           where locktype = 'advisory' and objid = ${LISTENER_LOCK}
             and datname = current_database() and pid <> pg_backend_pid()`
        );
        isOpen = true;
        return {
          others: rowCount ?? 0,
          async send(message) {
            await client.query(NOTIFY, [CHANNEL, partsOf(message)]);
          },
          close,
        };
      } catch (error) {
        close();
        throw error;
      }
    },
  };
}
