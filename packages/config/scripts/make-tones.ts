// Writes tones/*.wav. Run with `npm run tones -w @nurse-call/config`.
// A looping tone holds its own pause, so that repeating it needs no timer.
import { writeFileSync } from "node:fs";

const SAMPLE_RATE = 8_000;
const RAMP_SEC = 0.02;

interface Pulse {
  at: number;
  seconds: number;
  hertz: number;
  /** Glides to this pitch. */
  toHertz?: number;
}

interface Tone {
  seconds: number;
  volume: number;
  /** The level of each harmonic, from the fundamental up. */
  harmonics: number[];
  pulses: Pulse[];
}

// IEC 60601-1-8 asks for four harmonics within 15 dB of the fundamental.
const ALARM = [1, 0.8, 0.7, 0.55, 0.45];
const SOFT = [1, 0.25];

function pulses(hertz: number, seconds: number, starts: number[]): Pulse[] {
  return starts.map((at) => ({ at, seconds, hertz }));
}

function melody(notes: number[], seconds: number): Pulse[] {
  return notes.map((hertz, index) => ({ at: index * seconds, seconds, hertz }));
}

const THREE_THEN_TWO = [0, 0.22, 0.44, 0.88, 1.1];

const tones: Record<string, Tone> = {
  // An unbroken siren: no clinical alarm sweeps.
  duress: {
    seconds: 1,
    volume: 1,
    harmonics: [1, 0.7, 0.5],
    pulses: [
      { at: 0, seconds: 0.5, hertz: 600, toHertz: 1_250 },
      { at: 0.5, seconds: 0.5, hertz: 1_250, toHertz: 600 },
    ],
  },
  emergency: {
    seconds: 5.6,
    volume: 1,
    harmonics: ALARM,
    pulses: pulses(698, 0.14, [
      ...THREE_THEN_TWO,
      ...THREE_THEN_TWO.map((at) => at + 1.8),
    ]),
  },
  urgent: {
    seconds: 5,
    volume: 0.9,
    harmonics: ALARM,
    pulses: pulses(587, 0.2, [0, 0.38, 0.76]),
  },
  assistance: {
    seconds: 10,
    volume: 0.75,
    harmonics: ALARM,
    pulses: pulses(494, 0.22, [0, 0.42]),
  },
  routine: {
    seconds: 16,
    volume: 0.6,
    harmonics: ALARM,
    pulses: pulses(392, 0.25, [0]),
  },
  lost_link: {
    seconds: 15,
    volume: 0.8,
    harmonics: SOFT,
    pulses: melody([880, 698, 554, 440], 0.22),
  },
  ring: {
    seconds: 3,
    volume: 0.7,
    harmonics: SOFT,
    pulses: melody(
      Array.from({ length: 14 }, (_, index) => (index % 2 ? 1_047 : 831)),
      0.07
    ),
  },
  notice: {
    seconds: 0.8,
    volume: 0.7,
    harmonics: SOFT,
    pulses: melody([659, 831, 988], 0.25),
  },
  message: {
    seconds: 0.3,
    volume: 0.3,
    harmonics: SOFT,
    pulses: melody([784, 1_047], 0.12),
  },
};

function render(tone: Tone): Uint8Array {
  const wave = new Float64Array(Math.round(tone.seconds * SAMPLE_RATE));
  for (const { at, seconds, hertz, toHertz = hertz } of tone.pulses) {
    const start = Math.round(at * SAMPLE_RATE);
    for (let index = 0; index < seconds * SAMPLE_RATE; index++) {
      const time = index / SAMPLE_RATE;
      const phase =
        2 *
        Math.PI *
        time *
        (hertz + ((toHertz - hertz) * time) / (2 * seconds));
      const envelope = Math.min(
        1,
        time / RAMP_SEC,
        (seconds - time) / RAMP_SEC
      );
      wave[start + index] =
        envelope *
        tone.harmonics.reduce(
          (sum, level, order) => sum + level * Math.sin(phase * (order + 1)),
          0
        );
    }
  }
  const peak = wave.reduce(
    (highest, sample) => Math.max(highest, Math.abs(sample)),
    0
  );
  return Uint8Array.from(wave, (sample) =>
    Math.round(128 + (127 * tone.volume * sample) / peak)
  );
}

/** Mono 8-bit PCM. */
function toWav(samples: Uint8Array): Buffer {
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28);
  header.writeUInt16LE(1, 32);
  header.writeUInt16LE(8, 34);
  header.write("data", 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

for (const [name, tone] of Object.entries(tones)) {
  writeFileSync(
    new URL(`../tones/${name}.wav`, import.meta.url),
    toWav(render(tone))
  );
}
