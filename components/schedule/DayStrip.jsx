import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { memo, useCallback, useMemo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { CalendarContext, WeekCalendar } from 'react-native-calendars';

import { LAYOUT, MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useStudioTime } from '../../hooks/useStudioTime';
import { holdsSpot } from '../../utils/classStatus';
import { DAYS_PER_WEEK, getPageStartKey } from '../../utils/schedule';
import { addDaysToKey, formatDayKey } from '../../utils/studioTime';
import { AppText } from '../AppText';

const DAY_HEIGHT = 60;
const CALENDAR_THEME = { calendarBackground: 'transparent' };

// WeekCalendar mounts about 80 days at once, so a day is a plain Pressable without an animation.
function Day({ date, marking = {}, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useDependencies().services;
  const { isOnPage, isSelected = false, isToday, hasSpot, hasBooking } = marking;
  const dayKey = date.dateString;
  const bookingLabel = hasBooking && (hasSpot ? 'booked' : 'on a waitlist');
  const weekdayColor = isToday ? 'accent' : 'textSecondary';
  const dotColor = hasSpot ? colors.accent : colors.warning;

  function selectDay() {
    haptics.signalSelection();
    onPress(date);
  }

  return (
    <Pressable
      // A screen reader would otherwise visit the five pages that are mounted on each side.
      aria-hidden={!isOnPage}
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDayKey(dayKey, 'EEEE d MMMM'), isToday && 'today', bookingLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={selectDay}
      style={({ pressed }) => [styles.day, pressed && styles.pressedDay, isSelected && styles.selectedDay]}
    >
      <AppText
        variant="label"
        color={isSelected ? 'background' : weekdayColor}
        compact
        style={styles.weekday}
      >
        {formatDayKey(dayKey, 'EEE')}
      </AppText>
      <AppText variant="headline" color={isSelected ? 'background' : 'text'} tabular compact>
        {formatDayKey(dayKey, 'd')}
      </AppText>
      <View
        style={[styles.dot, hasBooking && { backgroundColor: isSelected ? colors.background : dotColor }]}
      />
    </Pressable>
  );
}

function createMarkings({ dayKey, todayKey, bookedClasses, studioTime }) {
  const markings = {};
  const markDay = (key, marking) => Object.assign((markings[key] ??= {}), marking);
  const pageStartKey = getPageStartKey(dayKey, todayKey);
  for (let index = 0; index < DAYS_PER_WEEK; index += 1) {
    markDay(addDaysToKey(pageStartKey, index), { isOnPage: true });
  }
  markDay(todayKey, { isToday: true });
  markDay(dayKey, { isSelected: true });
  for (const { startAt, booking } of bookedClasses) {
    markDay(studioTime.getDayKey(startAt), {
      hasBooking: true,
      ...(holdsSpot(booking) && { hasSpot: true }),
    });
  }
  return markings;
}

/** Seven days from the studio's today. A swipe pages and only a tap selects. `onSelectDay` must keep its identity. */
export const DayStrip = memo(function DayStrip({ dayKey, todayKey, bookedClasses, onSelectDay }) {
  const styles = useStyles();
  const studioTime = useStudioTime();
  const { width, fontScale } = useWindowDimensions();
  const stripWidth = width - 2 * LAYOUT.screenPadding;
  const stripHeight = Math.ceil(DAY_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE.compact));
  const markings = useMemo(
    () => createMarkings({ dayKey, todayKey, bookedClasses, studioTime }),
    [dayKey, todayKey, bookedClasses, studioTime],
  );
  // WeekCalendar reports only the first page change of a drag, even one that springs back, so those reports are
  // ignored. CalendarProvider would adopt them as its date, so the strip supplies the context itself.
  const calendarContext = useMemo(() => ({ date: dayKey, setDate: () => {} }), [dayKey]);
  const selectDate = useCallback(({ dateString }) => onSelectDay(dateString), [onSelectDay]);

  return (
    <CalendarContext value={calendarContext}>
      <View style={styles.strip}>
        <WeekCalendar
          // WeekCalendar reads `firstDay` and its size only when it mounts.
          key={`${todayKey} ${stripWidth} ${stripHeight}`}
          testID="dayStrip"
          firstDay={getDay(parseISO(todayKey))}
          calendarWidth={stripWidth}
          calendarHeight={stripHeight}
          hideDayNames
          allowShadow={false}
          theme={CALENDAR_THEME}
          markedDates={markings}
          dayComponent={Day}
          onDayPress={selectDate}
          style={[styles.week, { height: stripHeight }]}
        />
      </View>
    </CalendarContext>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { marginTop: SPACING.xs },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
  day: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    marginHorizontal: 1,
    paddingTop: SPACING.xxs,
    borderRadius: RADIUS.tile,
  },
  pressedDay: { backgroundColor: colors.neutralTint },
  selectedDay: { backgroundColor: colors.text },
  weekday: { letterSpacing: 0.2 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
}));
