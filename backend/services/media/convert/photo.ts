import { MEDIA } from '@audio-dating/contracts/media';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import type { Outcome } from './outcome.ts';

const FORMATS = new Set(['jpg', 'png', 'apng', 'webp', 'heic']);
const MAX_PIXELS = MEDIA.photoMegapixels * 1e6;
const SIDE = { full: 1600, small: 480, preview: 16 };

sharp.cache(false);

async function open(bytes: Uint8Array, format: string): Promise<Sharp> {
  // Some phones write JPEGs that draw a harmless warning.
  if (format !== 'heic') return sharp(bytes, { autoOrient: true, failOn: 'error' });
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function shrink(image: Sharp, side: number): Promise<Buffer> {
  return image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** An upright JPEG in two sizes, without metadata. */
export async function convertPhoto({ bytes }: { bytes: Uint8Array }): Promise<Outcome> {
  try {
    const format = (await fileTypeFromBuffer(bytes))?.ext;
    if (!format || !FORMATS.has(format)) {
      return { code: 'unsupported_file', message: "This file isn't a JPEG, PNG, WebP or HEIC photo." };
    }
    const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (width * height > MAX_PIXELS) {
      return { code: 'too_large', message: `This photo has more than ${MEDIA.photoMegapixels} megapixels.` };
    }
    const full = await shrink(await open(bytes, format), SIDE.full);
    const small = await shrink(sharp(full), SIDE.small);
    const preview = await shrink(sharp(small), SIDE.preview);
    return {
      files: { full, small },
      durationSec: 0,
      waveform: [],
      preview: `data:image/jpeg;base64,${preview.toString('base64')}`,
    };
  } catch {
    return { code: 'unreadable_file', message: "This photo is damaged and can't be read. Try another." };
  }
}
