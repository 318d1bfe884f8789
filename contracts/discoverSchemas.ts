import Joi from 'joi';
import { LIKE_KINDS, type LikeRequest } from './discover.ts';
import { idSchema } from './text.ts';

export const likeSchema: Joi.ObjectSchema<LikeRequest> = Joi.object({
  toUser: idSchema.required(),
  kind: Joi.string()
    .valid(...LIKE_KINDS)
    .required(),
});
