import Joi from 'joi';
import type { MessageRequest } from './chat.ts';
import { TEXT } from './limits.ts';
import { textSchema } from './text.ts';

const messageTextSchema: Joi.StringSchema = textSchema({ max: TEXT.message, multiline: true }).label(
  'Your message',
);

const onlyFor = (type: MessageRequest['type']): Joi.WhenOptions => ({
  is: type,
  then: Joi.required(),
  otherwise: Joi.forbidden(),
});

export const messageSchema: Joi.ObjectSchema<MessageRequest> = Joi.object({
  clientId: Joi.string().max(64).required(),
  type: Joi.string().valid('voice', 'text').required(),
  text: messageTextSchema.when('type', onlyFor('text')),
  audioKey: Joi.string().max(200).when('type', onlyFor('voice')),
});

export const readSchema: Joi.ObjectSchema<{ seq: number }> = Joi.object({
  seq: Joi.number().integer().min(0).required(),
});
