import { deleteMe, getExport, getMe, putBirthDate, putTerms } from '../controllers/accountController.ts';
import { getCities, getNearestCity } from '../controllers/cityController.ts';
import {
  getReviews,
  postChallenge,
  postReviewRequest,
  postSelfies,
  putReviewDecision,
  putVerified,
} from '../controllers/verificationController.ts';
import type { Route } from './route.ts';

export const accountRoutes: Route[] = [
  { method: 'get', path: '/me', access: 'signedIn', controller: getMe },
  { method: 'delete', path: '/me', access: 'signedIn', controller: deleteMe },
  { method: 'get', path: '/me/export', access: 'signedIn', limit: 'export', controller: getExport },
  { method: 'put', path: '/me/birth-date', access: 'active', controller: putBirthDate },
  { method: 'put', path: '/me/terms', access: 'active', controller: putTerms },
  { method: 'get', path: '/cities', access: 'active', controller: getCities },
  { method: 'get', path: '/cities/nearest', access: 'active', controller: getNearestCity },
  { method: 'put', path: '/staff/members/:id/verified', access: 'staff', controller: putVerified },
  {
    method: 'post',
    path: '/me/verification/challenge',
    access: 'active',
    limit: 'selfie',
    controller: postChallenge,
  },
  { method: 'post', path: '/me/verification', access: 'active', controller: postSelfies },
  { method: 'post', path: '/me/verification/review', access: 'active', controller: postReviewRequest },
  { method: 'get', path: '/staff/verifications', access: 'staff', controller: getReviews },
  { method: 'put', path: '/staff/verifications/:id', access: 'staff', controller: putReviewDecision },
];
