import { isNotFound } from "@nurse-call/api-client";
import type {
  VoiceCallSignal,
  HangUpReason,
  IceServer,
  VoiceCall,
} from "@nurse-call/models";
import { t } from "i18next";
import { describeError } from "@/lib/errors";
import { callTransport } from "@/lib/voice/call-transport";
import type { AudioState, Line } from "@/lib/voice/call-transport.types";
import { api, unwrap } from "@/services/api/api";
import { sendFrame } from "@/services/socket/socket";
import { showToast } from "@/lib/toast";
import {
  changeVoiceCallView,
  useVoiceCall,
  type VoiceCallView,
} from "./voice-call.store";
import { askForMicrophone } from "./microphone.store";

/** Short enough that silence is explained within 10 s. */
const AUDIO_WITHIN_MS = 9_000;

const callRoutes = api.calls[":id"];

/** One call on this device, from dialling or ringing until it is over. */
export class VoiceCallSession {
  isOver = false;
  private record: VoiceCall | null = null;
  private line?: Line;
  private isAnswering = false;
  private audioTimer?: ReturnType<typeof setTimeout>;
  /** Frames can overtake the answer that tells the caller which call is theirs. */
  private readonly early = new Map<string, VoiceCall>();

  constructor(
    private readonly other: VoiceCallView["other"],
    private readonly incoming: VoiceCall | null = null
  ) {
    this.record = incoming;
    useVoiceCall.setState({
      view: {
        phase: incoming ? "incoming" : "dialling",
        other,
        record: incoming,
        outcome: null,
        muted: false,
        speaker: callTransport.startsOnSpeaker,
        hidden: false,
      },
    });
  }

  async place(): Promise<void> {
    try {
      if (!(await this.openLine())) return this.end(null);
      const { targetType, targetId } = this.other;
      const placed = await unwrap(
        api.calls.$post({ json: { targetType, targetId } })
      );
      if (this.isOver) return tellServer(placed.id, "hung_up");
      this.follow(placed);
      this.hear(this.early.get(placed.id) ?? placed);
    } catch (error) {
      this.end(describeError(error));
    }
  }

  async answer(): Promise<void> {
    if (!this.record || this.isAnswering) return;
    const param = { id: this.record.id };
    this.isAnswering = true;
    changeVoiceCallView({ phase: "connecting" });
    try {
      // The line comes first, since the caller's offer follows the answer at once.
      if (!(await this.openLine())) return this.keepRinging();
      this.expectAudio("no_audio");
      this.hear(await unwrap(callRoutes.answer.$post({ param })));
    } catch (error) {
      this.end(describeError(error));
    }
  }

  /** Before an answer it declines. The call ends here even if the server cannot be told. */
  hangUp(reason: HangUpReason = "hung_up"): void {
    if (this.isOver) return;
    if (this.record) tellServer(this.record.id, reason);
    this.end(reason === "hung_up" ? null : t(`voice.outcome.${reason}`));
  }

  async tryNext(): Promise<void> {
    if (!this.record) return;
    const param = { id: this.record.id };
    this.hear(await unwrap(callRoutes["try-next"].$post({ param })));
  }

  /** After a gap in the link. */
  async catchUp(): Promise<void> {
    if (!this.record || this.isOver) return;
    this.keepAlive();
    const param = { id: this.record.id };
    try {
      this.hear(await unwrap(callRoutes.$get({ param })));
    } catch (error) {
      if (!isNotFound(error)) throw error;
      this.end(null);
    }
  }

  hear(call: VoiceCall): void {
    if (!this.record) this.early.set(call.id, call);
    else if (call.id === this.record.id && call.version > this.record.version)
      this.follow(call);
  }

  receive(callId: string, signal: VoiceCallSignal): void {
    if (callId === this.record?.id) this.line?.receive(signal);
  }

  keepAlive(): void {
    if (this.line && this.record?.state === "answered")
      sendFrame({ type: "call.alive", callId: this.record.id });
  }

  setMuted(muted: boolean): void {
    this.line?.setMuted(muted);
    changeVoiceCallView({ muted });
  }

  setSpeaker(speaker: boolean): void {
    this.line?.setSpeaker(speaker);
    changeVoiceCallView({ speaker });
  }

  /** With an outcome the screen stays to show it. */
  end(outcome: string | null): void {
    if (this.isOver) return;
    this.isOver = true;
    clearTimeout(this.audioTimer);
    this.line?.close();
    this.line = undefined;
    if (outcome === null) useVoiceCall.setState({ view: null });
    else changeVoiceCallView({ phase: "ended", outcome, hidden: false });
  }

  private follow(call: VoiceCall): void {
    if (this.isOver) return;
    const wasAnswered = this.record?.state === "answered";
    this.record = call;
    changeVoiceCallView({ record: call });
    if (this.incoming) {
      const ownId = this.incoming.ringing?.id;
      const isOurs = this.isAnswering && call.answeredBy === ownId;
      if (!isOurs && call.ringing?.id !== ownId) return this.end(null);
    }
    if (call.endReason === "hung_up") {
      showToast(t("voice.outcome.hung_up"), "info");
      this.end(null);
    } else if (call.endReason) {
      this.end(t(`voice.outcome.${call.endReason}`));
    } else if (!this.incoming && call.state === "ringing") {
      changeVoiceCallView({ phase: "ringing" });
    } else if (!this.incoming && !wasAnswered) {
      changeVoiceCallView({ phase: "connecting" });
      this.expectAudio("no_audio");
      this.line?.connect();
    }
  }

  private keepRinging(): void {
    this.isAnswering = false;
    if (!this.isOver) changeVoiceCallView({ phase: "incoming" });
  }

  /** False without a microphone, or if the call ended meanwhile. */
  private async openLine(): Promise<boolean> {
    const [allowed, iceServers] = await Promise.all([
      askForMicrophone(),
      fetchIceServers(),
    ]);
    if (!allowed) return false;
    const line = await callTransport.open({
      iceServers,
      isCaller: !this.incoming,
      onSignal: (signal) => {
        if (this.record)
          sendFrame({ type: "call.signal", callId: this.record.id, signal });
      },
      onAudio: (state) => this.noteAudio(state),
    });
    if (this.isOver) {
      line.close();
      return false;
    }
    this.line = line;
    // Either may have been tapped while the line was opening.
    const { view } = useVoiceCall.getState();
    if (view?.muted) line.setMuted(true);
    if (view && view.speaker !== callTransport.startsOnSpeaker)
      line.setSpeaker(view.speaker);
    return true;
  }

  private expectAudio(otherwise: HangUpReason): void {
    clearTimeout(this.audioTimer);
    this.audioTimer = setTimeout(() => this.hangUp(otherwise), AUDIO_WITHIN_MS);
  }

  private noteAudio(state: AudioState): void {
    if (this.isOver) return;
    if (state === "failed") {
      const neverFlowed = useVoiceCall.getState().view?.phase === "connecting";
      return this.hangUp(neverFlowed ? "no_audio" : "dropped");
    }
    if (state === "interrupted") this.expectAudio("dropped");
    else clearTimeout(this.audioTimer);
    changeVoiceCallView({ phase: state === "flowing" ? "talking" : state });
  }
}

async function fetchIceServers(): Promise<IceServer[]> {
  return (await unwrap(api["ice-servers"].$get())).items;
}

// If this is lost, the server closes the call when it misses this device.
function tellServer(id: string, reason: HangUpReason): void {
  callRoutes["hang-up"]
    .$post({ param: { id }, json: { reason } })
    .catch(() => undefined);
}
