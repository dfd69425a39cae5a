import { Client } from "./client";
import { Phone } from "./phone";

export const PASSWORD = "correct horse battery";

/** A member of staff in a scenario: their account, their phone and their calls to the API. */
export class Person extends Client {
  readonly password = PASSWORD;
  readonly phone = new Phone();
  id: string;
  displayName: string;
  signOutTicket: string;
  /** The assignment that the scenario gave them, and their ShiftAssignment on it. */
  assignment;
  shift;

  constructor(
    private readonly ward,
    readonly username: string
  ) {
    super(() => ward.url);
  }

  async signIn() {
    const signedIn = await this.post("/auth/login", {
      username: this.username,
      password: this.password,
    });
    Object.assign(this, {
      token: signedIn.token,
      signOutTicket: signedIn.signOutTicket,
      id: signedIn.user.id,
      displayName: signedIn.user.displayName,
    });
    return signedIn;
  }

  connect() {
    return this.phone.connect(this.ward.url, this.token);
  }

  async disconnect() {
    const wasConnected = this.phone.isConnected;
    await this.phone.disconnect();
    // The server learns of the close a moment after the phone does.
    const { presence } = await this.ward.server.engine.read(this.ward.site.id);
    for (
      let turn = 0;
      wasConnected && turn < 200 && presence.unreachableSince(this.id) === null;
      turn++
    ) {
      await new Promise((resolve) => setTimeout(resolve, 1));
    }
  }

  async startShift(overrides = {}) {
    const endsAt = this.ward.timeIn({ hours: 8 });
    this.shift = await this.post("/shift-assignments", {
      assignmentId: this.assignment.id,
      endsAt,
      ...overrides,
    });
    return this.shift;
  }

  /** `end`, `extend`, `break` or `resume` on their shift. */
  onShift(action: string, body?) {
    return this.post(`/shift-assignments/${this.shift.id}/${action}`, body);
  }

  raise(roomCode: string, priority = "urgent", more = {}) {
    return this.post("/requests", {
      roomCode,
      priority,
      reasonIcon: "pain",
      ...more,
    });
  }

  /** `accept`, `forward`, `complete`, `escalate`, `decline` or `keep` on a nurse call. */
  onCall(call, action: string, body?) {
    return this.post(`/requests/${call.id}/${action}`, body);
  }

  /** `respond`, `decline`, `resolve`, `cancel` or `location` on a duress event. */
  onDuress(event, action: string, body?) {
    return this.post(`/duress/${event.id}/${action}`, body);
  }

  async listedCallIds() {
    return (await this.list("/requests")).map((call) => call.id);
  }
}
