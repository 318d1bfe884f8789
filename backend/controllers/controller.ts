import type { Request, Response } from 'express';
import type { Caller, Context } from '../services/context.ts';

export interface PublicCall {
  ctx: Context;
  req: Request;
  res: Response;
}

export type MemberCall = PublicCall & Caller;

/** Its result is sent as JSON, or as 204 when undefined, unless it has answered through `res` itself. */
export type Controller<Call> = (call: Call) => unknown;
