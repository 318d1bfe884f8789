import { getHappyHour, getRecentDates, getSchedules, putSchedule } from '../controllers/liveController.ts';
import type { Route } from './route.ts';

export const liveRoutes: Route[] = [
  { method: 'get', path: '/happy-hour', access: 'active', controller: getHappyHour },
  { method: 'get', path: '/dates', access: 'active', controller: getRecentDates },
  { method: 'get', path: '/staff/schedules', access: 'staff', controller: getSchedules },
  { method: 'put', path: '/staff/schedules', access: 'staff', controller: putSchedule },
];
