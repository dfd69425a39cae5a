import { milliseconds } from "date-fns";
import assert from "node:assert/strict";
import pino from "pino";
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from "../../src/server/server";
import { createSite } from "../../src/services/directory/site.service";
import { Client, forgetConnections } from "./client";
import { PASSWORD, Person } from "./person";
import { subjectOf } from "./phone";
import { TestClock, type Span } from "./test-clock";
import { createTestDatabase } from "./test-database";

const ROOMS = {
  "Ward A": ["1", "2", "3", "4", "5", "6", "7", "8", "12B"],
  "Ward B": ["21", "22", "23", "24"],
};

interface WardOptions {
  /** An ISO time. By default 09:00 on a winter Wednesday, or the real time when flowing. */
  start?: string;
  timeZone?: string;
  /** The clock also keeps real time, as a browser needs. */
  flowing?: boolean;
  /** Whose simulated phone stays unconnected, because a browser plays them. `true` is everyone. */
  unconnected?: string[] | true;
  /** False lets alerts go unaccounted for. */
  strict?: boolean;
  /** Puts the sockets' heartbeats on the movable clock too. */
  movesHeartbeats?: boolean;
  /** A PostgreSQL cluster of the test's own. */
  clusterUrl?: string;
  server?: Partial<ServerOptions>;
}

const openWards = new Set<Ward>();

/** The real server on an empty store, with fixed people and one movable clock. */
export class Ward {
  readonly clock: TestClock;
  readonly people: Record<string, Person> = {};
  readonly admin = new Person(this, "admin");
  /** What the server logged as an error. Any left at the close fails the test. */
  readonly errors = [];
  server: RunningServer;
  database: Awaited<ReturnType<typeof createTestDatabase>>;
  site;
  wards = {};
  rooms = {};
  #callPoints = new Map();

  constructor(private readonly options: WardOptions) {
    const fallback = options.flowing
      ? Date.now()
      : Date.parse("2027-01-06T09:00:00Z");
    this.clock = new TestClock(
      options.start ? Date.parse(options.start) : fallback,
      options.flowing
    );
    this.clock.settle = () => this.settle();
  }

  get url() {
    return this.server.url;
  }

  client(token?: string) {
    return new Client(() => this.url, token);
  }

  timeIn(span: Span) {
    return new Date(
      this.clock.now() + milliseconds(span) + (span.milliseconds ?? 0)
    ).toISOString();
  }

  async start(port = 0) {
    const { clock, options } = this;
    this.database ??= await createTestDatabase(options.clusterUrl);
    const log = pino(
      { level: "error" },
      { write: (line) => this.errors.push(line) }
    );
    const linkClock = options.movesHeartbeats ? clock.steady : undefined;
    this.server = await startServer({
      location: this.database.location,
      host: "127.0.0.1",
      port,
      log,
      clock,
      linkClock,
      ...options.server,
    });
  }

  /** Makes another site on the same server, and gives its administrator. */
  async addSite(siteName: string, admin: Person | string) {
    const person = typeof admin === "string" ? new Person(this, admin) : admin;
    const { username } = person;
    const timeZone = this.options.timeZone ?? "Europe/London";
    await createSite(
      this.server.engine,
      {
        siteName,
        timeZone,
        username,
        displayName: "Admin",
        password: PASSWORD,
      },
      async () => {}
    );
    return Object.assign(person, { site: (await person.signIn()).site });
  }

  /** `post` is rooms ("1-4", "3, 12B"), "float", "off" (no shift) or "away" (not signed in), after an optional "lead". */
  async addPerson(name: string, post: string, user = {}) {
    const person = (this.people[name] = new Person(this, name));
    const isLead = post.startsWith("lead");
    const place = post.replace(/^lead\s*/, "");
    const displayName = name[0].toUpperCase() + name.slice(1);
    const created = await this.admin.post("/users", {
      username: name,
      displayName,
      password: PASSWORD,
      isLead,
      ...user,
    });
    Object.assign(person, { id: created.id, displayName: created.displayName });
    if (place === "away") return person;
    await person.signIn();
    const { unconnected = [] } = this.options;
    if (unconnected !== true && !unconnected.includes(name))
      await person.connect();
    if (place === "off") return person;
    person.assignment = await this.assignment(place);
    await person.startShift();
    return person;
  }

  /** Finds or makes the assignment for "1-4" or "float". With "" it is Ward A's lead post, which has no rooms. */
  async assignment(place: string) {
    const label =
      { "": "Ward A lead", float: "Float" }[place] ?? `Rooms ${place}`;
    const existing = (await this.admin.list("/assignments")).find(
      (assignment) => assignment.label === label
    );
    if (existing) return existing;
    const codes = place
      .split(/,\s*/)
      .filter(Boolean)
      .flatMap((part) => {
        const [from, to] = part.split("-").map(Number);
        return to
          ? Array.from({ length: to - from + 1 }, (_, index) =>
              String(from + index)
            )
          : [part];
      });
    const wardId = place === "" ? this.wards["Ward A"].id : null;
    return this.admin.post("/assignments", {
      label,
      wardId,
      roomIds: codes.map((code) => this.rooms[code].id),
    });
  }

  configure(settings) {
    return this.admin.patch(`/sites/${this.site.id}`, settings);
  }

  /** A room's call point, or with no room the site's gateway. */
  bedside(roomCode?: string) {
    const device = async () => {
      if (!this.#callPoints.has(roomCode)) {
        this.#callPoints.set(
          roomCode,
          this.admin.post("/call-points", {
            label: `Button ${roomCode ?? "gateway"}`,
            roomId: this.rooms[roomCode]?.id,
          })
        );
      }
      return this.#callPoints.get(roomCode);
    };
    const post = async (path, body?) =>
      this.client((await device()).key).post(path, body);
    return {
      device,
      press: (priority = "urgent", reasonIcon = "pain", more = {}) =>
        post("/bedside/calls", { priority, reasonIcon, ...more }),
      clear: (body?) => post("/bedside/clear", body),
      heartbeat: () => post("/bedside/heartbeat"),
    };
  }

  /** Resolves once the phones and the server have nothing more to say to each other. */
  async settle() {
    const phones = [this.admin, ...Object.values(this.people)].map(
      (person) => person.phone
    );
    const heard = () =>
      phones.reduce((sum, phone) => sum + phone.frames.length, 0);
    const roundTrip = () =>
      Promise.all(phones.map((phone) => phone.roundTrip()));
    await roundTrip();
    for (let before = -1; before !== heard();) {
      before = heard();
      await roundTrip();
      await this.server.idle();
      await roundTrip();
    }
  }

  /** Exactly these people got one new alert about a call or duress event. Gives the alerts by name. */
  expectAlerted(subject, names: string[], reason?: string) {
    return this.#expect(
      (alert) => alert.kind !== "notice" && subjectOf(alert) === subject.id,
      names,
      reason
    );
  }

  expectNotice(reason: string, names: string[]) {
    return this.#expect(
      (alert) => alert.kind === "notice" && alert.reason === reason,
      names
    );
  }

  /** It is sounding on exactly these phones. */
  async expectSounding(subject, names: string[]) {
    await this.settle();
    const sounding = Object.entries(this.people).flatMap(([name, { phone }]) =>
      [...phone.sounding.values()]
        .filter((alert) => subjectOf(alert) === subject.id)
        .map(() => name)
    );
    assert.deepEqual(sounding.sort(), names.toSorted());
  }

  /** Forgets the alerts so far, for a stretch of the story that another test covers. */
  async skipAlerts() {
    await this.settle();
    for (const { phone } of Object.values(this.people)) phone.unread = [];
  }

  /** Stops the server, lets time pass, and starts it on the same store and port. */
  async restart({
    downFor = {} as Span,
    reconnect = true,
    meanwhile = (): unknown => undefined,
  } = {}) {
    await this.settle();
    const connected = Object.values(this.people).filter(
      (person) => person.phone.isConnected
    );
    const { port } = this.server;
    await this.server.close();
    await Promise.all(connected.map((person) => person.phone.closed()));
    forgetConnections();
    this.clock.jumpTo(Date.parse(this.timeIn(downFor)));
    await meanwhile();
    await this.start(port);
    await this.settle();
    if (reconnect) for (const person of connected) await person.connect();
  }

  async close() {
    if (!openWards.delete(this)) return;
    await this.settle();
    const unexpected = Object.entries(this.people).flatMap(
      ([name, { phone }]) =>
        phone.unread
          .filter((alert) => alert.kind !== "notice")
          .map((alert) => `${name}: ${alert.kind} ${alert.reason}`)
    );
    await this.server.close();
    await this.database.remove();
    assert.deepEqual(
      this.errors,
      [],
      `The server logged errors:\n${this.errors.join("")}`
    );
    if (this.options.strict !== false)
      assert.deepEqual(
        unexpected,
        [],
        `Unexpected alerts: ${unexpected.join(", ")}`
      );
  }

  async #expect(matches, names: string[], reason?: string) {
    await this.settle();
    const received = Object.entries(this.people).flatMap(
      ([name, { phone }]) => {
        const alerts = phone.unread.filter(matches);
        phone.unread = phone.unread.filter((alert) => !matches(alert));
        return alerts.map((alert) => [name, alert]);
      }
    );
    assert.deepEqual(received.map(([name]) => name).sort(), names.toSorted());
    if (reason)
      assert.deepEqual(
        received.map(([, alert]) => alert.reason),
        names.map(() => reason)
      );
    return Object.fromEntries(received);
  }
}

/** Ward A has rooms 1 to 8 and 12B, and Ward B 21 to 24. Each person is signed in, connected and on an eight-hour shift. */
export async function openWard(
  staff: Record<string, string> = {},
  options: WardOptions = {}
) {
  const ward = new Ward(options);
  await ward.start();
  openWards.add(ward);
  ward.site = (await ward.addSite("St Brigid's", ward.admin)).site;
  for (const [name, codes] of Object.entries(ROOMS)) {
    const { id: wardId } = (ward.wards[name] = await ward.admin.post("/wards", {
      name,
    }));
    for (const code of codes)
      ward.rooms[code] = await ward.admin.post("/rooms", { wardId, code });
  }
  for (const [name, post] of Object.entries(staff))
    await ward.addPerson(name, post);
  return ward;
}

export async function closeOpenWards() {
  const results = await Promise.allSettled(
    [...openWards].map((ward) => ward.close())
  );
  for (const result of results)
    if (result.status === "rejected") throw result.reason;
}
