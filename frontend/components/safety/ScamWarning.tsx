import type { ReactNode } from 'react';
import { Banner } from '../ui';

/** Shown on the profile and in the chat of a member whose scam warning a moderator has confirmed. */
export function ScamWarning(): ReactNode {
  return (
    <Banner
      tone="warning"
      title="Possible scam"
      message="Our moderators have seen signs of a scam from this member. Never send money or payment details."
    />
  );
}
