import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DiscoverCard } from '../../components/discover/DiscoverCard';
import { PagedList } from '../../components/lists/PagedList';
import { EmptyState, IconButton, Screen } from '../../components/ui';
import { useDiscover } from '../../hooks/discover/useDiscover';
import { space } from '../../theme';

export function DiscoverScreen(): ReactNode {
  const navigation = useNavigation();
  const discover = useDiscover();
  const { error } = discover;

  if (error?.status === 403) {
    return (
      <Screen title="Discover">
        <EmptyState
          icon="shield-checkmark-outline"
          title="One more step"
          message={error.message}
          action={{ label: 'Go to Me', onPress: () => navigation.navigate('Tabs', { screen: 'Me' }) }}
        />
      </Screen>
    );
  }

  const refresh = (
    <IconButton
      icon="refresh"
      label="Refresh"
      busy={discover.isRefetching}
      onPress={() => void discover.refetch()}
    />
  );
  return (
    <Screen title="Discover" headerRight={refresh} scroll={false} ground="page">
      <PagedList
        query={discover}
        label="Finding people"
        keyExtractor={(profile) => profile.userId}
        renderItem={({ item }) => <DiscoverCard profile={item} />}
        contentContainerStyle={styles.list}
        empty={
          <EmptyState
            icon="people-outline"
            title="Nobody new for now"
            message="You've seen everyone who fits. Come back later, or widen who you'd like to meet."
            action={{ label: 'Change preferences', onPress: () => navigation.navigate('EditPreferences') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingBottom: 0 },
});
