import { type ReactNode, useState } from 'react';
import { useRequestCode, useSignIn } from '../api/session.ts';
import { Button, Failure, Field } from '../components/controls.tsx';
import { CARD } from '../components/layout.tsx';
import { Mark } from '../components/Shell.tsx';

export function SignInPage(): ReactNode {
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const request = useRequestCode();
  const signIn = useSignIn();
  const asked = request.isSuccess;
  const startAgain = (): void => {
    request.reset();
    signIn.reset();
    setCode('');
  };

  return (
    <main className="flex min-h-screen items-center justify-center p-4">
      <form
        className={`${CARD} w-md space-y-5 p-8`}
        onSubmit={(event) => {
          event.preventDefault();
          if (asked) signIn.mutate({ email, code });
          else request.mutate(email);
        }}
      >
        <Mark />
        <h1 className="text-2xl font-bold">Staff sign-in</h1>
        <Field
          label="Email"
          inputMode="email"
          autoComplete="email"
          readOnly={asked}
          value={email}
          onChange={(event) => setEmail(event.target.value)}
        />
        {asked && (
          <Field
            label="Code from the email"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            value={code}
            onChange={(event) => setCode(event.target.value)}
          />
        )}
        <Failure error={request.error ?? signIn.error} />
        <div className="flex flex-col gap-2">
          <Button type="submit" look="primary" disabled={request.isPending || signIn.isPending}>
            {asked ? 'Sign in' : 'Send a code'}
          </Button>
          {asked && <Button onClick={startAgain}>Start again</Button>}
        </div>
      </form>
    </main>
  );
}
