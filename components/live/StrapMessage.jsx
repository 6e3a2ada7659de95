import { useDependencies } from '../../context/DependenciesContext';
import { StateView } from '../StateView';

const MESSAGES_BY_STATUS = {
  idle: {
    icon: 'heart',
    title: 'Ride with your heart rate',
    message: 'Put your strap on, then scan. Pair it once and it connects by itself for every class.',
    actionLabel: 'Scan for straps',
  },
  permissionDenied: {
    icon: 'bluetooth',
    tone: 'warning',
    title: 'Allow Bluetooth access',
    message:
      'Pedalume uses Bluetooth only to read your heart rate. Power, cadence and the other studio metrics work without it.',
    actionLabel: 'Open Settings',
    opensSettings: true,
  },
  bluetoothOff: {
    icon: 'bluetooth',
    tone: 'warning',
    title: 'Bluetooth is off',
    message: "Turn it on in your phone's quick settings. We'll carry on as soon as it's back.",
  },
  locationOff: {
    icon: 'location',
    tone: 'warning',
    title: 'Turn on Location to scan',
    message:
      "This version of Android finds Bluetooth straps only while Location is on. Turn it on in your phone's quick settings. Pedalume never reads where you are.",
    actionLabel: 'Scan again',
  },
  unsupported: {
    icon: 'bluetooth',
    tone: 'neutral',
    title: "Straps aren't supported",
    message:
      'This phone has no Bluetooth Low Energy. If your bike reads your heart rate, Live still shows it.',
  },
  nothingFound: {
    icon: 'search',
    tone: 'neutral',
    title: 'No straps found',
    message:
      'Wet the contacts and put the strap on to wake it. If it is connected to a watch or another app, disconnect it there first.',
    actionLabel: 'Scan again',
  },
  scanFailed: {
    icon: 'alert',
    tone: 'danger',
    title: "The scan didn't start",
    message: 'Turn Bluetooth off and on again, then scan once more.',
    actionLabel: 'Scan again',
  },
};

export function hasStrapMessage(status) {
  return status in MESSAGES_BY_STATUS;
}

/** Explains a strap `status` in which there is no strap to show, and offers the next step. */
export function StrapMessage({ status, onScan }) {
  const { device } = useDependencies().services;
  const { opensSettings, ...message } = MESSAGES_BY_STATUS[status];
  const runAction = opensSettings ? () => device.openSettings() : onScan;
  return <StateView {...message} onAction={message.actionLabel ? runAction : undefined} />;
}
