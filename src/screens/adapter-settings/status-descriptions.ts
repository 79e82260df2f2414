import type { AdapterStatus } from '../../domain/obd/adapter-status';

interface StatusDescription {
  icon: string;
  color: 'primary' | 'warning' | 'onSurfaceVariant';
  title: string;
  message: string;
}

export const UNPAIRED_DESCRIPTION: StatusDescription = {
  icon: 'bluetooth',
  color: 'onSurfaceVariant',
  title: 'No adapter paired',
  message:
    'An OBD-II adapter adds live RPM and real fuel use. Plug it in under the dashboard, turn the ignition on, and allow Bluetooth so the app can find it.',
};

export const STATUS_DESCRIPTIONS: Record<AdapterStatus, StatusDescription> = {
  inactive: {
    icon: 'bluetooth',
    color: 'onSurfaceVariant',
    title: 'Not connected',
    message: 'With auto-connect off, it connects when you start a trip on the Map.',
  },
  searching: {
    icon: 'bluetooth-audio',
    color: 'onSurfaceVariant',
    title: 'Searching',
    message: 'It connects by itself when you’re in the car.',
  },
  'adapter-connected': {
    icon: 'bluetooth-connect',
    color: 'primary',
    title: 'Adapter connected',
    message: 'Waiting for the engine to start.',
  },
  'engine-responding': {
    icon: 'check-circle-outline',
    color: 'primary',
    title: 'Engine responding',
    message: 'Live readings show on the Map while you drive.',
  },
  'adapter-unresponsive': {
    icon: 'alert-outline',
    color: 'warning',
    title: 'Adapter not answering',
    message: 'Unplug it and plug it back in, or check that you paired the right device.',
  },
  'bluetooth-off': {
    icon: 'bluetooth-off',
    color: 'warning',
    title: 'Bluetooth is off',
    message: 'Turn it on to use an adapter. Until then, trips are recorded by GPS.',
  },
  'bluetooth-denied': {
    icon: 'bluetooth-off',
    color: 'warning',
    title: 'Bluetooth isn’t allowed',
    message:
      'Allow Bluetooth or Nearby devices for this app. Older phones call it Location. Until then, trips are recorded by GPS.',
  },
  'bluetooth-unsupported': {
    icon: 'bluetooth-off',
    color: 'warning',
    title: 'No Bluetooth LE',
    message: 'This phone can’t use an adapter. Trips are recorded by GPS.',
  },
};
