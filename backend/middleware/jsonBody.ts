import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { Refusal } from '../services/refusal.ts';

export const JSON_LIMIT_KB = 256;

const parseJson = promisify(express.json({ limit: `${JSON_LIMIT_KB}kb` }));

/** Sets `req.body`. A request without a body gets an empty object, so that schemas name the missing fields. */
export async function readJson(req: Request, res: Response): Promise<void> {
  await parseJson(req, res).catch((error: { type?: string }) => {
    throw error.type === 'entity.too.large'
      ? new Refusal(413, 'too_large', `The request is larger than ${JSON_LIMIT_KB} KB.`)
      : new Refusal(400, 'malformed_json', "The request's body isn't valid JSON.");
  });
  req.body ??= {};
}
