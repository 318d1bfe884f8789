const TARGET_DB = -18;
const MAX_GAIN_DB = 30;
const SILENCE_DB = -60;
/** Stretches this far below the average are pauses, and do not count towards loudness. */
const PAUSE_DB = -10;

const decibels = (power: number): number => 10 * Math.log10(power);
const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The power of each of `count` equal stretches. It is taken about their mean, since a steady offset is no sound. */
function powers(samples: Int16Array, count: number): number[] {
  const length = Math.floor(samples.length / count);
  return Array.from({ length: count }, (_, index) => {
    let sum = 0;
    let squares = 0;
    for (const sample of samples.subarray(index * length, (index + 1) * length)) {
      sum += sample;
      squares += sample * sample;
    }
    return Math.max(0, squares / length - (sum / length) ** 2) / 32768 ** 2;
  });
}

/** The gain, in decibels, that brings speech to one level, or null for a silent recording. */
export function levellingGain(samples: Int16Array, rate: number): number | null {
  const tenths = powers(samples, Math.ceil((samples.length / rate) * 10));
  const audible = tenths.filter((power) => decibels(power) > SILENCE_DB);
  if (audible.length === 0) return null;
  const pause = decibels(mean(audible)) + PAUSE_DB;
  const level = decibels(mean(audible.filter((power) => decibels(power) > pause)));
  return Math.min(TARGET_DB - level, MAX_GAIN_DB);
}

/** Bar heights from 0 to 1. */
export function waveformOf(samples: Int16Array, bars: number): number[] {
  const heights = powers(samples, bars).map(Math.sqrt);
  const tallest = Math.max(...heights) || 1;
  return heights.map((height) => Math.round((height / tallest) * 100) / 100);
}
