import type { Controller, MemberCall, PublicCall } from '../controllers/controller.ts';

interface Address {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
}

/**
 * `signedIn` admits suspended and banned members too, `active` does not, and `staff` admits moderators only.
 * Routes are data so that a test can try every one.
 */
export type Route = Address &
  (
    | { access: 'public'; controller: Controller<PublicCall> }
    | { access: 'signedIn' | 'active' | 'staff'; controller: Controller<MemberCall> }
  );
