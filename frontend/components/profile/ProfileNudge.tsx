import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOwnProfile } from '../../hooks/profile/useOwnProfile';
import { ListRow } from '../ui';
import { SECTION_ROUTES } from './editing/sectionRoutes';
import { STORY } from './story';

/** Asks for one empty part of the profile at a time, and is gone once none is empty. */
export function ProfileNudge(): ReactNode {
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const empty = STORY.find(({ section }) => profile[section].length === 0);
  if (!empty) return null;
  return (
    <ListRow
      icon={empty.icon}
      label={empty.ask}
      detail={empty.why}
      onPress={() => navigation.navigate(SECTION_ROUTES[empty.section])}
    />
  );
}
