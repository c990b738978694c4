import { encodeWav, SAMPLE_RATE } from './wav';

const DURATION_SECONDS = 4.5;
const ATTACK_SECONDS = 0.002;
const FADE_OUT_SECONDS = 0.4;
const PEAK_AMPLITUDE = 0.97;

/** A bent steel bar has inharmonic modes. These sit where phone speakers and ears are strongest. */
const PARTIALS = [
  { hertz: 1318, amplitude: 0.45, decaySeconds: 1.5 },
  { hertz: 2213, amplitude: 0.8, decaySeconds: 1.3 },
  { hertz: 2219, amplitude: 0.3, decaySeconds: 1.3 },
  { hertz: 3127, amplitude: 1, decaySeconds: 1.1 },
  { hertz: 4391, amplitude: 0.7, decaySeconds: 0.9 },
  { hertz: 5743, amplitude: 0.55, decaySeconds: 0.7 },
  { hertz: 7349, amplitude: 0.4, decaySeconds: 0.45 },
  { hertz: 9157, amplitude: 0.3, decaySeconds: 0.25 },
  { hertz: 11_383, amplitude: 0.2, decaySeconds: 0.12 },
] as const;

/** Three rounds of short, short, long. The hand damps the short strikes. */
const STRIKES = [0, 0.9, 1.8].flatMap((roundSeconds) => [
  { startSeconds: roundSeconds, gain: 0.8, decayFactor: 0.1 },
  { startSeconds: roundSeconds + 0.15, gain: 0.7, decayFactor: 0.1 },
  { startSeconds: roundSeconds + 0.3, gain: 1, decayFactor: 0.8 },
]);

function getAmplitude(seconds: number): number {
  let sum = 0;
  for (const { startSeconds, gain, decayFactor } of STRIKES) {
    const elapsed = seconds - startSeconds;
    if (elapsed < 0) continue;
    const attack = Math.min(1, elapsed / ATTACK_SECONDS);
    for (const { hertz, amplitude, decaySeconds } of PARTIALS) {
      const envelope = attack * Math.exp(-elapsed / (decaySeconds * decayFactor));
      sum += gain * amplitude * envelope * Math.sin(2 * Math.PI * hertz * elapsed);
    }
  }
  return sum * Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS);
}

export function synthesizeTriangleWav(): Buffer {
  // Soft clipping raises the average level, so that the ring carries over a train's noise.
  const samples = Array.from(
    { length: SAMPLE_RATE * DURATION_SECONDS },
    (_, index) => PEAK_AMPLITUDE * Math.tanh(getAmplitude(index / SAMPLE_RATE) / 2.5),
  );
  return encodeWav(samples);
}
