import { model, Schema } from 'mongoose';

/** The counters that rate-limiter-flexible writes. The model is here to declare their indexes. */
const schema = new Schema({
  key: { type: String, unique: true },
  points: Number,
  expire: { type: Date, expires: 0 },
});

export const RateLimit = model('RateLimit', schema);
