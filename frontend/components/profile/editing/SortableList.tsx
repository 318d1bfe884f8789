import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { landingPlace } from '../../../services/profile/reorder';
import { size, space } from '../../../theme';
import { Icon, IconButton } from '../../ui';
import { Announcement } from './Announcement';

const GAP = space.sm;
const MAKE_WAY_MS = 140;

/** The two ways to move a row, for the row to place where it likes. */
export interface Movers {
  grip: ReactNode;
  arrows: ReactNode;
}

interface SortableListProps {
  /** `name` is how a screen reader speaks of the row. */
  rows: { key: string; name: string }[];
  onMove(from: number, to: number): void;
  renderRow(at: number, movers: Movers): ReactNode;
}

interface RowProps {
  /** How far to step aside for a row that is being dragged. Null while none is. */
  makeWay: number | null;
  lifted: boolean;
  onHeight(height: number): void;
  onDrag(distance: number): void;
  /** Null if the drag was called off. */
  onDrop(distance: number | null): void;
  children(grip: ReactNode): ReactNode;
}

function Row({ makeWay, lifted, onHeight, onDrag, onDrop, children }: RowProps): ReactNode {
  const pulled = useSharedValue(0);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ translationY }) => {
      pulled.set(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, finished) => onDrop(finished ? translationY : null));
  const position = useAnimatedStyle(() => {
    if (makeWay === null) return { transform: [{ translateY: 0 }] };
    return {
      transform: [{ translateY: lifted ? pulled.get() : withTiming(makeWay, { duration: MAKE_WAY_MS }) }],
    };
  }, [makeWay, lifted]);

  return (
    <Animated.View
      role="listitem"
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[position, lifted && styles.lifted]}
    >
      {children(
        <GestureDetector gesture={pan}>
          <View aria-hidden collapsable={false} testID="grip" style={styles.grip}>
            <Icon name="reorder-two" size={24} color="hint" />
          </View>
        </GestureDetector>,
      )}
    </Animated.View>
  );
}

/** Rows of any height, put in order by dragging their grips or by buttons. */
export function SortableList({ rows, onMove, renderRow }: SortableListProps): ReactNode {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
  const [news, setNews] = useState('');
  const strides = rows.map(({ key }) => (heights[key] ?? 0) + GAP);

  function move(from: number, wanted: number): void {
    const to = Math.max(0, Math.min(rows.length - 1, wanted));
    if (to !== from) onMove(from, to);
    setNews(`${rows[from]?.name} is number ${to + 1} of ${rows.length}.`);
  }

  function hover(from: number, to: number): void {
    if (drag?.to === to) return;
    setDrag({ from, to });
    void selectionAsync();
  }

  function makeWay(at: number): number | null {
    if (!drag) return null;
    const stride = strides[drag.from] ?? 0;
    if (drag.from < at && at <= drag.to) return -stride;
    return drag.to <= at && at < drag.from ? stride : 0;
  }

  // An arrow at the end of the list is dimmed but not disabled, which would take the keyboard's focus from it.
  const arrows = (at: number, name: string): ReactNode => (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move up: ${name}`}
        onPress={() => move(at, at - 1)}
        style={at === 0 && styles.spent}
      />
      <IconButton
        icon="arrow-down"
        label={`Move down: ${name}`}
        onPress={() => move(at, at + 1)}
        style={at === rows.length - 1 && styles.spent}
      />
    </>
  );

  return (
    // Android needs a gesture root of its own inside a sheet.
    <GestureHandlerRootView style={styles.root}>
      <View role="list" style={styles.list}>
        {rows.map(({ key, name }, at) => (
          <Row
            key={key}
            makeWay={makeWay(at)}
            lifted={drag?.from === at}
            onHeight={(height) => setHeights((known) => ({ ...known, [key]: height }))}
            onDrag={(distance) => hover(at, landingPlace(strides, at, distance))}
            onDrop={(distance) => {
              setDrag(null);
              if (distance !== null) move(at, landingPlace(strides, at, distance));
            }}
          >
            {(grip) =>
              renderRow(
                at,
                rows.length > 1 ? { grip, arrows: arrows(at, name) } : { grip: null, arrows: null },
              )
            }
          </Row>
        ))}
      </View>
      <Announcement message={news} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  list: { gap: GAP },
  lifted: { zIndex: 1, opacity: 0.92 },
  grip: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  spent: { opacity: 0.25 },
});
