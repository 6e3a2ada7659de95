import { Screen } from '../../components/Screen';

export function ScheduleScreen() {
  return <Screen title="Schedule" />;
}
