import { FlatList } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PendingContent } from '../../components/PendingContent';
import { NotificationRow } from '../../components/schedule/NotificationRow';
import { Screen, useScrollProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { useInbox, useReadOnDisplay } from '../../hooks/useInbox';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerTime } from '../../hooks/useServerTime';

const CLOCK_INTERVAL_MS = 30_000;
const ROW_HEIGHT = 108;

export function InboxScreen({ navigation }) {
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const isOffline = useIsOffline();
  const inbox = useInbox({ staleTime: 0 });
  const notifications = inbox.data?.notifications;
  const newIds = useReadOnDisplay(notifications);
  const scrollProps = useScrollProps({ onRefresh: inbox.refetch });
  const summary = newIds.size > 0 ? `${newIds.size} new` : 'All caught up';

  return (
    <Screen
      scroll={false}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="settings-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <FlatList
        {...scrollProps}
        data={notifications}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            isNew={newIds.has(item.id)}
            now={now}
            onPress={() => navigation.navigate('ClassDetail', { classId: item.classId })}
          />
        )}
        onEndReached={() => inbox.hasNextPage && !inbox.isFetchingNextPage && inbox.fetchNextPage()}
        ListHeaderComponent={
          <ScreenHeader title="Inbox" eyebrow={notifications ? summary : ''} isOffline={isOffline} />
        }
        ListFooterComponent={inbox.isFetchingNextPage ? <SkeletonList heights={[ROW_HEIGHT]} /> : null}
        ListEmptyComponent={
          notifications ? (
            <StateView
              icon="notifications"
              title="Nothing here yet"
              message="Reminders, waitlist spots and changes to your classes will appear here."
            />
          ) : (
            <PendingContent query={inbox} heights={Array(4).fill(ROW_HEIGHT)} label="inbox" />
          )
        }
      />
    </Screen>
  );
}
