import { getAuthOptions, postCode, postCodeRequest, postSignOut } from '../controllers/authController.ts';
import {
  deletePasskey,
  getAndroidAssetLinks,
  getAppleAssociation,
  getPasskeys,
  postPasskey,
  postPasskeyOptions,
  postSignIn,
  postSignInOptions,
} from '../controllers/passkeyController.ts';
import type { Route } from './route.ts';

export const authRoutes: Route[] = [
  { method: 'get', path: '/auth/options', access: 'public', controller: getAuthOptions },
  { method: 'post', path: '/auth/otp/request', access: 'public', limit: 'code', controller: postCodeRequest },
  { method: 'post', path: '/auth/otp/verify', access: 'public', limit: 'code', controller: postCode },
  { method: 'post', path: '/auth/sign-out', access: 'signedIn', controller: postSignOut },
  {
    method: 'post',
    path: '/auth/passkey/options',
    access: 'public',
    limit: 'code',
    controller: postSignInOptions,
  },
  { method: 'post', path: '/auth/passkey/verify', access: 'public', limit: 'code', controller: postSignIn },
  { method: 'get', path: '/me/passkeys', access: 'signedIn', controller: getPasskeys },
  {
    method: 'post',
    path: '/me/passkeys/options',
    access: 'active',
    limit: 'code',
    controller: postPasskeyOptions,
  },
  { method: 'post', path: '/me/passkeys', access: 'active', controller: postPasskey },
  { method: 'delete', path: '/me/passkeys/:id', access: 'signedIn', controller: deletePasskey },
  {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    access: 'public',
    controller: getAppleAssociation,
  },
  { method: 'get', path: '/.well-known/assetlinks.json', access: 'public', controller: getAndroidAssetLinks },
];
