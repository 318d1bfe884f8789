import { useState, type ReactNode } from 'react';
import { Banner } from '../../ui';

interface Undo<Item> {
  /** Offers to put the item back, until the next removal or `forget`. */
  offer(item: Item, at: number): void;
  forget(): void;
  banner: ReactNode;
}

/** Undo for a removed row. It stands in the page, so it neither times out nor is out of a keyboard's reach. */
export function useUndo<Item>(message: string, putBack: (at: number, item: Item) => void): Undo<Item> {
  const [removed, setRemoved] = useState<{ item: Item; at: number } | null>(null);
  const undo = (): void => {
    if (removed) putBack(removed.at, removed.item);
    setRemoved(null);
  };
  return {
    offer: (item, at) => setRemoved({ item, at }),
    forget: () => setRemoved(null),
    banner: removed && (
      <Banner
        tone="neutral"
        icon="trash-outline"
        message={message}
        action={{ label: 'Undo', onPress: undo }}
      />
    ),
  };
}
