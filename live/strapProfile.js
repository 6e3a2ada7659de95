const expandUuid = (assignedNumber) => `0000${assignedNumber}-0000-1000-8000-00805f9b34fb`;

export const HEART_RATE_MEASUREMENT = {
  serviceUuid: expandUuid('180d'),
  characteristicUuid: expandUuid('2a37'),
};

export const BATTERY_LEVEL = {
  serviceUuid: expandUuid('180f'),
  characteristicUuid: expandUuid('2a19'),
};
