import { signedInApp, type SignedInApp } from './signedInApp';

/** A phone has the whole app already. */
export async function loadSignedInApp(): Promise<SignedInApp> {
  return signedInApp;
}
