import Joi from 'joi';
import { TEXT } from './limits.ts';
import { type BlockRequest, REPORT_CONTEXTS, REPORT_REASONS, type ReportRequest } from './safety.ts';
import { idSchema, textSchema } from './text.ts';

/** What the member fills in on the Report sheet. */
export const reportFormFields = {
  reason: Joi.string()
    .valid(...REPORT_REASONS)
    .empty(null)
    .required()
    .messages({
      'any.required': 'Choose a reason.',
      'any.only': `The reason must be one of: ${REPORT_REASONS.join(', ')}.`,
    }),
  note: textSchema({ max: TEXT.reportNote, min: 0, multiline: true }).label('The note'),
  block: Joi.boolean(),
};

export const reportSchema: Joi.ObjectSchema<ReportRequest> = Joi.object({
  ...reportFormFields,
  context: Joi.string()
    .valid(...REPORT_CONTEXTS)
    .required(),
  contextId: idSchema.when('context', { not: 'profile', then: Joi.required() }),
  // Accepting a guess at a date's partner would tell whether it was right.
  reportedId: idSchema.when('context', {
    switch: [
      { is: 'profile', then: Joi.required() },
      { is: 'date', then: Joi.forbidden() },
    ],
  }),
  clientId: Joi.string().max(64),
});

export const blockSchema: Joi.ObjectSchema<BlockRequest> = Joi.object({
  blockedId: idSchema,
  dateId: idSchema,
})
  .xor('blockedId', 'dateId')
  .label('A block');
