import type { ReactNode } from 'react';
import { ProfileDetails } from '../../components/profile/ProfileDetails';
import { ErrorState, LoadingState, Screen, Text } from '../../components/ui';
import { useMyReveal } from '../../hooks/profile/useMyReveal';

export function MyRevealScreen(): ReactNode {
  const { profile, error, retry } = useMyReveal();
  return (
    <Screen title="My Reveal" ground="page">
      {profile && (
        <>
          <Text variant="caption" color="secondary" align="center">
            This is what a date sees when time is up. Hobbies you share will come first, highlighted.
          </Text>
          <ProfileDetails profile={profile} />
        </>
      )}
      {!profile && (error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />)}
    </Screen>
  );
}
