import type { MediaSize } from '@audio-dating/contracts/media';

export interface Converted {
  files: Partial<Record<MediaSize, Uint8Array>>;
  durationSec: number;
  waveform: number[];
  preview: string | null;
}

/** A file that cannot be used. It is a value, since an error loses its fields on the way out of a worker. */
export interface Unusable {
  code: 'unsupported_file' | 'unreadable_file' | 'empty_file' | 'silent_recording' | 'too_long' | 'too_large';
  message: string;
}

export type Outcome = Converted | Unusable;
