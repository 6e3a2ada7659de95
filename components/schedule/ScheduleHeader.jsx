import { useIsOffline } from '../../hooks/useIsOffline';
import { useMember } from '../../hooks/useMember';
import { holdsSpot } from '../../utils/classStatus';
import { joinParts } from '../../utils/classText';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';

export function ScheduleHeader({ bookedClasses, filterCount, unreadCount, onOpenFilters, onOpenInbox }) {
  const studio = useMember().homeStudio;
  const isOffline = useIsOffline();
  const spotCount = bookedClasses.filter(({ booking }) => holdsSpot(booking)).length;
  return (
    <ScreenHeader
      title="Schedule"
      eyebrow={joinParts(studio.name, spotCount > 0 && `${spotCount}\u00A0booked`)}
      isOffline={isOffline}
      actions={
        <>
          <IconButton
            icon="options-outline"
            label={filterCount > 0 ? `Filters, ${filterCount} active` : 'Filters'}
            isActive={filterCount > 0}
            badgeCount={filterCount}
            onPress={onOpenFilters}
          />
          <IconButton
            icon="notifications-outline"
            label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
            badgeCount={unreadCount}
            onPress={onOpenInbox}
          />
        </>
      }
    />
  );
}
