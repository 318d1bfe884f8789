import type { MatchPartner } from '@audio-dating/contracts/chat';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Thread, ThreadRow } from '../../hooks/chat/useThread';
import { useMe } from '../../hooks/useMe';
import { space } from '../../theme';
import { Banner, EmptyState, ErrorState, LoadingState } from '../ui';
import { MessageBubble } from './MessageBubble';
import { UnsentBubble } from './UnsentBubble';

// An animated scroll stops short when rows are measured on its way.
const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const isStored = (row: ThreadRow) => 'seq' in row;

export function MessageList({ thread, partner }: { thread: Thread; partner: MatchPartner }): ReactNode {
  const { id: myId } = useMe();
  const { rows, error, loading, retry } = thread;
  const list = useRef<FlashListRef<ThreadRow>>(null);

  const last = rows.at(-1);
  const isMine = (row: ThreadRow): boolean => !isStored(row) || row.senderId === myId;
  const justWritten = last && isMine(last) ? `${last.clientId} ${isStored(last)}` : null;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  if (rows.length === 0) {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (loading) return <LoadingState label="Loading messages" />;
    if (partner.status !== 'active') return null;
    return (
      <EmptyState
        icon="mic-outline"
        title={`You matched with ${partner.firstName}`}
        message="Record a few words to say hello."
      />
    );
  }

  return (
    <>
      {error && !error.offline && (
        <Banner
          tone="error"
          message={error.message}
          action={{ label: 'Try again', onPress: retry }}
          style={styles.banner}
        />
      )}
      <FlashList
        ref={list}
        aria-label="Messages"
        role="log"
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => (isStored(row) && !isMine(row) ? row.id : row.clientId)}
        getItemType={(row) => row.type}
        renderItem={({ item }) =>
          isStored(item) ? (
            <MessageBubble message={item} mine={item.senderId === myId} partner={partner} />
          ) : (
            <UnsentBubble message={item} />
          )
        }
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onStartReached={thread.loadEarlier}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { margin: space.md },
  content: { paddingTop: space.md },
});
