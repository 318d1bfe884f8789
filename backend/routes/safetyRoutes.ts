import {
  cutBlockedDate,
  cutReportedDate,
  deleteBlock,
  deleteWarning,
  getBlocks,
  postBlock,
  postReport,
} from '../controllers/safetyController.ts';
import type { Route } from './route.ts';

export const safetyRoutes: Route[] = [
  {
    method: 'post',
    path: '/reports',
    access: 'active',
    limit: 'report',
    first: cutReportedDate,
    controller: postReport,
  },
  { method: 'post', path: '/blocks', access: 'active', first: cutBlockedDate, controller: postBlock },
  { method: 'get', path: '/blocks', access: 'active', controller: getBlocks },
  { method: 'delete', path: '/blocks/:id', access: 'active', controller: deleteBlock },
  { method: 'delete', path: '/me/warning', access: 'active', controller: deleteWarning },
];
