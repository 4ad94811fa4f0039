import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../shared/services/feedback';

export const haptics: Haptics = {
  // Android skips the pulse in silent mode unless told to ignore the system settings.
  triggerPulse: () =>
    trigger('notificationWarning', {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    }),
};
