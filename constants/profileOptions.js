export const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric', description: 'Kilometres, km/h and kilograms' },
  { value: 'imperial', label: 'Imperial', description: 'Miles, mph and pounds' },
];

export const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', description: 'Follows your phone', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', description: 'Live stays dark, like the room', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', description: 'Easy on the eyes', icon: 'moon-outline' },
];
