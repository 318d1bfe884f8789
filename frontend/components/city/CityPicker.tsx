import type { City } from '@audio-dating/contracts/city';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useCitySearch } from '../../hooks/city/useCitySearch';
import { useNearestCity } from '../../hooks/city/useNearestCity';
import { space } from '../../theme';
import { Banner, Button, FieldError, ListRow, Text, TextField } from '../ui';

interface CityPickerProps {
  /** The name of the chosen city. */
  value?: string;
  onChange(city: City): void;
  error?: string | null;
}

export function CityPicker({ value, onChange, error }: CityPickerProps): ReactNode {
  const [typed, setTyped] = useState('');
  const search = useCitySearch(typed);
  const nearest = useNearestCity();
  const searching = typed.trim() !== '';

  function choose(city: City): void {
    setTyped('');
    Keyboard.dismiss();
    onChange(city);
  }

  return (
    <View style={styles.picker}>
      <TextField
        label="Search for your city"
        icon="search"
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        returnKeyType="search"
        error={search.error?.message ?? error}
      />
      {searching ? (
        <>
          {search.data?.map((city) => (
            <ListRow
              key={city.id}
              icon="location-outline"
              label={city.name}
              detail={city.area}
              onPress={() => choose(city)}
            />
          ))}
          {search.data?.length === 0 && !search.isFetching && (
            <Text role="status" color="secondary">
              No city has that name. Try the nearest larger town.
            </Text>
          )}
        </>
      ) : (
        <>
          <Button
            variant="tint"
            icon="navigate"
            label="Use my location"
            busy={nearest.isPending}
            onPress={() => nearest.mutate(undefined, { onSuccess: choose })}
          />
          <FieldError message={nearest.error?.message} />
          {value && (
            <Banner
              tone="success"
              icon="location"
              title={value}
              message="Only your city is stored and shown."
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: 10, paddingBottom: space.xs } });
