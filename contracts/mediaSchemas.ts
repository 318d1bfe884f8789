import Joi from 'joi';
import { MEDIA_KINDS, type MediaSize, type UploadRequest } from './media.ts';

export const mediaKeySchema: Joi.StringSchema = Joi.string()
  .pattern(/^[\w-]{16,64}$/)
  .messages({ 'string.pattern.base': '{#label} is not the key of an upload.' });

const contentType = (pattern: RegExp, message: string): Joi.StringSchema =>
  Joi.string().trim().max(200).pattern(pattern).required().messages({ 'string.pattern.base': message });

// The label only catches a wrong file early: browsers call recorded sound "video/webm", so the bytes decide.
export const uploadRequestSchema: Joi.ObjectSchema<UploadRequest> = Joi.object({
  kind: Joi.string()
    .valid(...MEDIA_KINDS)
    .required(),
  contentType: Joi.when('kind', {
    is: Joi.valid('photo', 'selfie'),
    then: contentType(
      /^(image\/(jpe?g|png|webp|hei[cf])|application\/octet-stream)\b/i,
      'A photo must be a JPEG, PNG, WebP or HEIC file.',
    ),
    otherwise: contentType(
      /^(audio\/|video\/(webm|mp4|ogg)\b|application\/(ogg|octet-stream)\b)/i,
      'A recording must be a WebM, MP4, M4A, Ogg, WAV or MP3 file.',
    ),
  }),
});

export const mediaUrlQuerySchema: Joi.ObjectSchema<{ size: MediaSize }> = Joi.object({
  size: Joi.string().valid('full', 'small').default('full'),
});
