import Joi from 'joi';

export const citySearchSchema = Joi.object<{ q: string }>({
  q: Joi.string().allow('').max(100).default('').label('City'),
});

export const positionSchema = Joi.object<{ lat: number; lng: number }>({
  lat: Joi.number().min(-90).max(90).required(),
  lng: Joi.number().min(-180).max(180).required(),
});
