import { REASON_LABELS, REPORT_REASONS, type ReportReason } from '@audio-dating/contracts/safety';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, size, space, textSize } from '../../theme';
import { Tappable, Text } from '../ui';

/** Fits the longest label at the usual text size. */
const TILE_WIDTH = 132;

interface ReasonTilesProps {
  value: ReportReason | null;
  onChange(reason: ReportReason): void;
}

/** Two to a row, so that a small phone shows all six at once, above Leave. Large text gets a row each. */
export function ReasonTiles({ value, onChange }: ReasonTilesProps): ReactNode {
  const flexBasis = textSize(TILE_WIDTH * useWindowDimensions().fontScale);
  return (
    <View role="radiogroup" aria-label="Reason" style={styles.tiles}>
      {REPORT_REASONS.map((reason) => {
        const chosen = reason === value;
        return (
          <Tappable
            key={reason}
            role="radio"
            label={REASON_LABELS[reason]}
            checked={chosen}
            onPress={() => onChange(reason)}
            style={[styles.tile, { flexBasis }, chosen && styles.chosen]}
          >
            <Text variant="bodyStrong" color={chosen ? 'onPrimary' : 'text'} align="center">
              {REASON_LABELS[reason]}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    minHeight: size.control,
    justifyContent: 'center',
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
