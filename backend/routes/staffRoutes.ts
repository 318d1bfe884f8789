import {
  getAudit,
  getCases,
  getEvidence,
  getFlags,
  getMember,
  getMembers,
  getOverview,
  getReports,
  postAction,
} from '../controllers/staffController.ts';
import type { Route } from './route.ts';

export const staffRoutes: Route[] = [
  { method: 'get', path: '/staff/overview', access: 'staff', controller: getOverview },
  { method: 'get', path: '/staff/reports', access: 'staff', controller: getReports },
  { method: 'get', path: '/staff/cases', access: 'staff', controller: getCases },
  { method: 'get', path: '/staff/evidence/:id', access: 'staff', controller: getEvidence },
  { method: 'get', path: '/staff/flags', access: 'staff', controller: getFlags },
  { method: 'get', path: '/staff/members', access: 'staff', controller: getMembers },
  { method: 'get', path: '/staff/members/:id', access: 'staff', controller: getMember },
  { method: 'post', path: '/staff/members/:id/actions', access: 'staff', controller: postAction },
  { method: 'get', path: '/staff/audit', access: 'staff', controller: getAudit },
];
