import { Screen } from '../../components/Screen';

export function StudioPickerScreen() {
  return <Screen title="Find your studio" />;
}
