import {
  collectDefaultMetrics,
  Counter,
  Gauge,
  Histogram,
  Registry,
} from "prom-client";
import type { DeadlineRecord } from "../rules/engine/records";

const SECONDS = [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 60];
/** These deadlines are cleared by an acknowledgement, so one that fires is an alert that nobody got. */
const UNDELIVERED: Record<string, string> = {
  "call.delivery": "request",
  "duress.delivery": "duress",
};

interface Readings {
  sockets: () => number;
  isHealthy: () => Promise<boolean>;
}

/** This node's figures. No label names a site, a person or a room. */
export class Metrics {
  readonly registry = new Registry();
  readonly #alertLatency = new Histogram({
    name: "nurse_call_alert_latency_seconds",
    help: "From an alert's creation to each device's acknowledgement.",
    labelNames: ["kind"],
    buckets: SECONDS,
    registers: [this.registry],
  });
  readonly #timerLateness = new Histogram({
    name: "nurse_call_timer_lateness_seconds",
    help: "From a deadline's due time to its commit.",
    buckets: SECONDS,
    registers: [this.registry],
  });
  readonly #undelivered = new Counter({
    name: "nurse_call_undelivered_alerts_total",
    help: "Alerts that no device acknowledged in time.",
    labelNames: ["kind"],
    registers: [this.registry],
  });

  constructor({ sockets, isHealthy }: Readings) {
    const registers = [this.registry];
    new Gauge({
      name: "nurse_call_sockets",
      help: "Open sockets.",
      registers,
      collect() {
        this.set(sockets());
      },
    });
    new Gauge({
      name: "nurse_call_healthy",
      help: "1 while /health answers 200.",
      registers,
      async collect() {
        this.set(Number(await isHealthy()));
      },
    });
    for (const kind of Object.values(UNDELIVERED))
      this.#undelivered.inc({ kind }, 0);
    collectDefaultMetrics({ register: this.registry });
  }

  noteReceipt(kind: string, afterMs: number): void {
    this.#alertLatency.observe({ kind }, Math.max(0, afterMs) / 1000);
  }

  noteFired({ kind: deadline, dueAt }: DeadlineRecord, now: number): void {
    this.#timerLateness.observe((now - dueAt) / 1000);
    const kind = UNDELIVERED[deadline];
    if (kind) this.#undelivered.inc({ kind });
  }
}
