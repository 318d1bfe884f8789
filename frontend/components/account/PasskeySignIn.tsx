import type { ReactNode } from 'react';
import { usePasskeySignIn } from '../../hooks/account/usePasskeys';
import { passkeysSupported } from '../../services/account/passkeys';
import { Button, FieldError } from '../ui';

const NONE_GIVEN = 'No passkey was used. New here? Start with your email, and add a passkey afterwards.';

export function PasskeySignIn(): ReactNode {
  const signingIn = usePasskeySignIn();
  if (!passkeysSupported()) return null;
  return (
    <>
      <Button
        label="Sign in with a passkey"
        variant="neutral"
        icon="key-outline"
        busy={signingIn.isPending}
        onPress={() => signingIn.mutate()}
      />
      <FieldError message={signingIn.data === false ? NONE_GIVEN : signingIn.error?.message} />
    </>
  );
}
