import { useState, type ReactNode } from 'react';
import { PhotoGrid } from '../../components/media/PhotoGrid';
import { LeaveGuard } from '../../components/profile/editing/LeaveGuard';
import { Screen, Text } from '../../components/ui';
import { useSavedProfile } from '../../hooks/profile/useOwnProfile';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';

export function EditPhotosScreen(): ReactNode {
  const { photoKeys } = useSavedProfile();
  const { mutateAsync } = useUpdateProfile();
  const [uploading, setUploading] = useState(false);
  return (
    <Screen title="Photos">
      <Text color="secondary">
        One to six photos. They show in Discover and at the Reveal, never during a date. Changes are saved as
        you go.
      </Text>
      <PhotoGrid
        photoKeys={photoKeys}
        onChange={(keys) => mutateAsync({ photoKeys: keys })}
        onBusyChange={setUploading}
      />
      <LeaveGuard when={uploading} message="A photo is still on its way." />
    </Screen>
  );
}
