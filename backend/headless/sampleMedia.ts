import sharp from 'sharp';

/** A mono 16-bit WAV file of `wave`, which maps seconds to a level from -1 to 1. */
export function makeWav(seconds: number, sampleRate: number, wave: (time: number) => number): Buffer {
  const samples = Int16Array.from({ length: Math.round(seconds * sampleRate) }, (_, index) =>
    Math.round(32767 * wave(index / sampleRate)),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

/** A recording that the server accepts as a voice, as `audio/wav`. */
export function makeVoice(seconds = 6): Buffer {
  return makeWav(seconds, 8000, (time) => 0.3 * Math.sin(2 * Math.PI * 330 * time));
}

/** A plain portrait-shaped picture, as `image/jpeg`. */
export function makePhoto(background = '#b9a3e3'): Promise<Buffer> {
  return sharp({ create: { width: 320, height: 400, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
