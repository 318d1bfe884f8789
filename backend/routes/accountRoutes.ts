import { getMe, putBirthDate, putTerms } from '../controllers/accountController.ts';
import { getCities, getNearestCity } from '../controllers/cityController.ts';
import { putVerified } from '../controllers/verificationController.ts';
import type { Route } from './route.ts';

export const accountRoutes: Route[] = [
  { method: 'get', path: '/me', access: 'signedIn', controller: getMe },
  { method: 'put', path: '/me/birth-date', access: 'active', controller: putBirthDate },
  { method: 'put', path: '/me/terms', access: 'active', controller: putTerms },
  { method: 'get', path: '/cities', access: 'active', controller: getCities },
  { method: 'get', path: '/cities/nearest', access: 'active', controller: getNearestCity },
  { method: 'put', path: '/staff/members/:id/verified', access: 'staff', controller: putVerified },
];
