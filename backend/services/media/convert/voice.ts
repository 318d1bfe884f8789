import { MEDIA } from '@audio-dating/contracts/media';
import { fileTypeFromBuffer } from 'file-type';
import { ffmpeg } from './ffmpeg.ts';
import { levellingGain, waveformOf } from './loudness.ts';
import type { Outcome, Unusable } from './outcome.ts';

const RATE = 32_000;
const PCM = ['-f', 's16le', '-ac', '1', '-ar', String(RATE)];
const AAC = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '64k', '-movflags', '+faststart', '-f', 'ipod'];
const SHORTEST_SEC = 0.3;
const TRIMMED_SEC = 1;
/** Recorders and encoders lose a moment at each end, so a take timed at 5 s still counts as 5 s. */
const LOST_SEC = 0.25;

/** ffmpeg is told the container, so that it never tries its many other parsers on an upload. */
const DEMUXERS: Record<string, string> = {
  webm: 'matroska',
  mkv: 'matroska',
  mp4: 'mov',
  m4a: 'mov',
  '3gp': 'mov',
  ogg: 'ogg',
  oga: 'ogg',
  opus: 'ogg',
  wav: 'wav',
  mp3: 'mp3',
};

const UNREADABLE: Unusable = {
  code: 'unreadable_file',
  message: "This recording is damaged and can't be read. Record it again.",
};

/** Mono AAC at one loudness, without metadata, and its measured length. */
export async function convertVoice({
  bytes,
  maxSec,
}: {
  bytes: Uint8Array;
  maxSec: number;
}): Promise<Outcome> {
  const format = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const demuxer = format && DEMUXERS[format.ext];
  if (!demuxer) {
    return {
      code: 'unsupported_file',
      message: "This file isn't a WebM, MP4, M4A, Ogg, WAV or MP3 recording.",
    };
  }

  // Decoding stops just past the limit, so an hours-long file costs no more than a short one.
  const mostBytes = String((maxSec + TRIMMED_SEC + 1) * RATE * 2);
  const pcm = await ffmpeg(bytes, ['-f', demuxer], ['-map', '0:a:0', '-fs', mostBytes, ...PCM]);
  if (!pcm) return UNREADABLE;
  const decoded = new Int16Array(pcm.buffer, pcm.byteOffset, pcm.length >> 1);
  if (decoded.length < SHORTEST_SEC * RATE) {
    return { code: 'empty_file', message: 'This recording is empty. Record it again.' };
  }
  if (decoded.length > (maxSec + TRIMMED_SEC) * RATE) {
    return { code: 'too_long', message: `This recording is longer than ${maxSec} seconds.` };
  }

  const samples = decoded.subarray(0, maxSec * RATE);
  const gain = levellingGain(samples, RATE);
  if (gain === null) {
    return {
      code: 'silent_recording',
      message: 'This recording is silent. Check your microphone and record it again.',
    };
  }
  const levelled = `highpass=f=50:precision=f32,volume=${gain.toFixed(1)}dB,alimiter=limit=0.89:level=false`;
  const full = await ffmpeg(pcm.subarray(0, samples.byteLength), PCM, ['-af', levelled, ...AAC]);
  if (!full) return UNREADABLE;
  return {
    files: { full },
    durationSec: Math.max(1, Math.floor(samples.length / RATE + LOST_SEC)),
    waveform: waveformOf(samples, MEDIA.waveformBars),
    preview: null,
  };
}
