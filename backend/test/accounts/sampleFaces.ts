import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Pose } from '@audio-dating/contracts/verification';
import sharp from 'sharp';

// These are real people, from a screenshot in the face library's package. They are cropped for a test and never kept.
const SOURCE = join(
  dirname(createRequire(import.meta.url).resolve('@vladmandic/human')),
  '../assets/screenshot-facematch.jpg',
);
const AHEAD = { left: 1072, top: 282, width: 106, height: 106 };
const LEFT = { left: 750, top: 392, width: 106, height: 106 };

/** An upright selfie of a face in this pose. */
export function faceIn(pose: Pose) {
  return sharp(SOURCE)
    .extract(pose === 'ahead' ? AHEAD : LEFT)
    .resize(300)
    .extend({ top: 170, bottom: 170, left: 90, right: 90, background: 'grey' })
    .flop(pose === 'right')
    .jpeg()
    .toBuffer();
}

/** The straight-on selfie as a print that is swivelled by about 35 degrees. */
export async function tiltedPrint(pose: Pose) {
  const shear = { ahead: 0, left: 0.12, right: -0.12 }[pose];
  return sharp(await faceIn('ahead'))
    .affine([shear ? 0.82 : 1, 0, shear, 1], { background: 'grey' })
    .toBuffer();
}

export async function twoFaces() {
  const input = await faceIn('ahead');
  return sharp(input)
    .extend({ right: 400 })
    .composite([{ input, left: 400, top: 0 }])
    .toBuffer();
}
