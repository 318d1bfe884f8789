/** Writes the app's call sounds. Run it with `npx tsx scripts/makeTones.ts` after changing a note. */
import { writeFileSync } from 'node:fs';
import { makeWav } from '../backend/headless/sampleMedia.ts';

type Note = [hertz: number, startSec: number];

const RATE = 16_000;

const TONES: Record<string, { notes: Note[]; ringSec: number; volume: number }> = {
  start: {
    notes: [
      [659.3, 0],
      [987.8, 0.08],
    ],
    ringSec: 0.3,
    volume: 0.35,
  },
  nudge: { notes: [[784, 0]], ringSec: 0.35, volume: 0.12 },
  end: {
    notes: [
      [587.3, 0],
      [440, 0.16],
    ],
    ringSec: 0.5,
    volume: 0.2,
  },
  match: {
    notes: [
      [523.3, 0],
      [659.3, 0.1],
      [784, 0.2],
      [1046.5, 0.3],
    ],
    ringSec: 0.6,
    volume: 0.22,
  },
};

/** A soft bell: a quick attack, then a fade that reaches silence at `ringSec`. */
function bell(hertz: number, sec: number, ringSec: number): number {
  if (sec < 0 || sec > ringSec) return 0;
  const phase = 2 * Math.PI * hertz * sec;
  return Math.min(1, sec / 0.008) * (1 - sec / ringSec) ** 3 * (Math.sin(phase) + 0.2 * Math.sin(2 * phase));
}

for (const [name, { notes, ringSec, volume }] of Object.entries(TONES)) {
  const seconds = Math.max(...notes.map(([, start]) => start)) + ringSec;
  const wav = makeWav(seconds, RATE, (time) =>
    notes.reduce((sum, [hertz, start]) => sum + volume * bell(hertz, time - start, ringSec), 0),
  );
  writeFileSync(new URL(`../frontend/assets/sounds/${name}.wav`, import.meta.url), wav);
}
