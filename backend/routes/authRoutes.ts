import { getAuthOptions, postCode, postCodeRequest, postSignOut } from '../controllers/authController.ts';
import type { Route } from './route.ts';

export const authRoutes: Route[] = [
  { method: 'get', path: '/auth/options', access: 'public', controller: getAuthOptions },
  { method: 'post', path: '/auth/otp/request', access: 'public', limit: 'code', controller: postCodeRequest },
  { method: 'post', path: '/auth/otp/verify', access: 'public', limit: 'code', controller: postCode },
  { method: 'post', path: '/auth/sign-out', access: 'signedIn', controller: postSignOut },
];
