import { Screen } from '../../components/Screen';

export function LiveScreen() {
  return <Screen title="Live" />;
}
