const STATUS_LABELS = {
  connecting: 'Connecting',
  signalLost: 'Signal lost',
  bluetoothOff: 'Bluetooth is off',
  permissionDenied: 'Bluetooth denied',
  unsupported: 'Not supported',
};

/** Returns the strap's state in a few words, such as "Connected · 82%" or "Not paired". */
export function describeStrap({ status, pairedSensor, batteryLevel }) {
  if (status === 'connected') return batteryLevel === null ? 'Connected' : `Connected · ${batteryLevel}%`;
  return STATUS_LABELS[status] ?? (pairedSensor ? 'Paired' : 'Not paired');
}
