import type { Context } from '../context.ts';

export type MediaKind = 'photo' | 'voiceIntro' | 'voiceMessage' | 'selfie';
export interface ClaimedMedia {
  key: string;
  durationSec: number;
  waveform: number[];
  preview: string | null;
}
/** Checks and converts the owner's upload on first use, or refuses with the cause. A voice message names its match. */
export async function claimMedia(
  ctx: Context,
  ownerId: string,
  key: string,
  kind: MediaKind,
  matchId?: string,
): Promise<ClaimedMedia> {
  throw new Error('SEAM safety');
}
/** The files are no longer used: members lose access now, and they are erased unless an open report needs them. */
export async function releaseMedia(ctx: Context, keys: string[]): Promise<void> {
  /* SEAM safety */
}
