import type { HappyHourSchedule } from '@audio-dating/contracts/live';
import { model, Schema } from 'mongoose';

const schema = new Schema<HappyHourSchedule>(
  { region: { type: String, unique: true }, start: String, end: String, weekdays: [Number] },
  { versionKey: false },
);

export const Schedule = model<HappyHourSchedule>('Schedule', schema);
