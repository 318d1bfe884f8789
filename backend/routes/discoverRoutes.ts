import { getDiscover, postLike } from '../controllers/discoverController.ts';
import type { Route } from './route.ts';

export const discoverRoutes: Route[] = [
  { method: 'get', path: '/discover', access: 'active', controller: getDiscover },
  { method: 'post', path: '/likes', access: 'active', limit: 'like', controller: postLike },
];
