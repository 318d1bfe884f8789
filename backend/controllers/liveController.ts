import type { Page } from '@audio-dating/contracts/api';
import type { HappyHour, HappyHourSchedule, RecentDate } from '@audio-dating/contracts/live';
import { scheduleSchema } from '@audio-dating/contracts/liveSchemas';
import Joi from 'joi';
import { recentDates } from '../services/dates/recentDates.ts';
import { listSchedules, saveSchedule } from '../services/happyHour/schedule.ts';
import { happyHourFor } from '../services/happyHour/sessions.ts';
import { parse } from '../services/refusal.ts';
import type { MemberCall } from './controller.ts';

const pageQuery = Joi.object<{ cursor?: Date }>({ cursor: Joi.date().iso().empty('') });

export function getHappyHour({ ctx, userId }: MemberCall): Promise<HappyHour> {
  return happyHourFor(ctx, userId);
}

export function getRecentDates({ userId, req }: MemberCall): Promise<Page<RecentDate>> {
  return recentDates(userId, parse(pageQuery, req.query).cursor);
}

export async function getSchedules(): Promise<Page<HappyHourSchedule>> {
  return { items: await listSchedules() };
}

export function putSchedule({ ctx, userId, req }: MemberCall): Promise<HappyHourSchedule> {
  return saveSchedule(ctx, userId, parse(scheduleSchema, req.body));
}
