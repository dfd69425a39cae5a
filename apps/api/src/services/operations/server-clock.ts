import type { Db } from "../../db/tables";
import type { Cancel, Clock, MachineClock } from "../../lib/clock";
import {
  readServerState,
  writeServerState,
} from "../../repositories/server-state.repository";
import {
  SMALLEST_STEP_MS,
  tapAfterStep,
  type ClockSteps,
} from "../../rules/operations/clock.rules";
import { stepClock } from "./clock-step.service";

// A machine with no clock battery starts in 1970, and stays there until it hears from NTP.
const EARLIEST_BELIEVABLE = Date.UTC(2020, 0);

/**
 * The time that every rule reads: the machine's steady clock, plus the steps that the store has
 * taken. So a step of the machine's clock changes nothing until `follow` has committed it,
 * together with every running timer, and all nodes step at that commit.
 */
export class ServerClock implements Clock {
  /** Told whenever `now` has jumped. */
  onStep?: () => void;
  #steps: ClockSteps = {
    stepCount: 0,
    steppedMs: 0,
    lastStepMs: 0,
    lastStepAt: 0,
  };
  #bootedAt: number;
  /** How far the machine's clock stood from the unstepped time when it was last followed. */
  #followedMs?: number;

  constructor(
    private readonly machine: MachineClock,
    private readonly db: Db
  ) {
    this.#bootedAt = machine.now() - machine.steady.now();
  }

  now(): number {
    return this.timeOf(this.machine.steady.now());
  }

  at(time: number, callback: () => void): Cancel {
    return this.machine.steady.at(time - this.timeOf(0), callback);
  }

  /** The time of a reading of this machine's steady clock. */
  timeOf(steadyReading: number): number {
    return steadyReading + this.#bootedAt + this.#steps.steppedMs;
  }

  timeOfTap(tappedAt: number): number {
    return tapAfterStep(tappedAt, this.#steps, this.now());
  }

  /** The same on every node, whatever its machine's clock says. */
  unstepped(): number {
    return this.machine.steady.now() + this.#bootedAt;
  }

  /** Takes up from the last run. After a reboot, all that is known is that time has not gone back. */
  async resume(): Promise<void> {
    const state = await readServerState(this.db);
    const { machine } = this;
    this.#steps = state;
    const byMachine = machine.now() - state.steppedMs;
    const bySteady =
      state.bootId === machine.bootId
        ? machine.steady.now() + state.bootedAt
        : byMachine;
    const known = Math.max(bySteady, state.runningAt);
    const hasStepped = Math.abs(known - byMachine) >= SMALLEST_STEP_MS;
    this.#bootedAt = (hasStepped ? known : byMachine) - machine.steady.now();
  }

  /** Leaves word for the next `resume`. */
  mark(): Promise<void> {
    return writeServerState(this.db, {
      bootId: this.machine.bootId,
      bootedAt: this.#bootedAt,
      runningAt: this.unstepped(),
    });
  }

  /** A node that joins takes a serving node's time. Later it can only have lost time, by being paused. */
  agreeWith(theirUnstepped: number, isJoining: boolean): void {
    const behindMs = theirUnstepped - this.unstepped();
    if ((isJoining ? Math.abs(behindMs) : behindMs) < SMALLEST_STEP_MS) return;
    this.#bootedAt += behindMs;
    if (isJoining) this.#followedMs = undefined;
    this.onStep?.();
  }

  /** Takes any step that another node has committed. */
  async catchUp(db = this.db): Promise<void> {
    this.#take(await readServerState(db));
  }

  /** Follows the machine's clock. Beside another node, whose own may differ, only when it steps. */
  async follow(isAlone: boolean): Promise<void> {
    await this.catchUp();
    const machineNow = this.machine.now();
    if (machineNow < EARLIEST_BELIEVABLE) return;
    const wantedMs = machineNow - this.unstepped();
    this.#followedMs = isAlone
      ? this.#steps.steppedMs
      : (this.#followedMs ?? wantedMs);
    if (Math.abs(wantedMs - this.#followedMs) < SMALLEST_STEP_MS) return;
    this.#take(await stepClock(this.db, wantedMs, () => this.unstepped()));
    this.#followedMs = wantedMs;
  }

  #take(steps: ClockSteps): void {
    if (steps.stepCount <= this.#steps.stepCount) return;
    this.#steps = steps;
    this.onStep?.();
  }
}
