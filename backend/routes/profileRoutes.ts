import { getProfile, patchProfile } from '../controllers/profileController.ts';
import type { Route } from './route.ts';

export const profileRoutes: Route[] = [
  { method: 'patch', path: '/me/profile', access: 'active', controller: patchProfile },
  { method: 'get', path: '/profiles/:id', access: 'active', controller: getProfile },
];
