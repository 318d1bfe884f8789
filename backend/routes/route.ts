import type { Controller, MemberCall, PublicCall } from '../controllers/controller.ts';
import type { RateLimitName } from '../middleware/rateLimit.ts';

interface Address {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  limit?: RateLimitName;
  /** Leaves the request stream unread for the controller. Other routes get a parsed JSON body. */
  raw?: true;
  /** What must not wait for the database. It runs on the token's signature alone, and must not refuse the body. */
  first?: Controller<MemberCall>;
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
