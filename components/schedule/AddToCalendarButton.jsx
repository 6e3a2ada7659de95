import { useDependencies } from '../../context/DependenciesContext';
import { useMember } from '../../hooks/useMember';
import { formatSpot, joinParts } from '../../utils/classText';
import { IconButton } from '../IconButton';
import { useToast } from '../Toast';

function createEvent({ name, instructor, startAt, endAt, room, description, booking }, studio) {
  return {
    title: `${name} with ${instructor.name}`,
    startDate: new Date(startAt),
    endDate: new Date(endAt),
    timeZone: studio.timezone,
    location: `${studio.name}, ${studio.city}`,
    notes: [joinParts(room, formatSpot(booking)), description].filter(Boolean).join('\n\n'),
  };
}

/** Opens the phone's own dialog for a new event. */
export function AddToCalendarButton({ classSession }) {
  const { calendar } = useDependencies().services;
  const studio = useMember().homeStudio;
  const { showToast } = useToast();

  async function addToCalendar() {
    try {
      const outcome = await calendar.addEvent(createEvent(classSession, studio));
      if (outcome === 'saved') showToast({ message: 'Added to your calendar.' });
    } catch {
      showToast({
        message: "We couldn't open your calendar. Check that Pedalume may use it in Settings.",
        tone: 'danger',
      });
    }
  }

  return <IconButton icon="calendar-outline" label="Add to calendar" onPress={addToCalendar} />;
}
