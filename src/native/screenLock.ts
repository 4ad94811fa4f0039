import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import type { AppVisibility, ScreenLock } from '../shared/services/system';

export function createScreenLock(
  keepAwake: typeof KeepAwake,
  appVisibility: AppVisibility,
): ScreenLock {
  let isKeptAwake = false;

  function applyKeepAwake(): void {
    if (isKeptAwake) {
      keepAwake.activateKeepAwake();
    } else {
      keepAwake.deactivateKeepAwake();
    }
  }

  // On Android the flag belongs to the activity, which can be recreated during a trip.
  appVisibility.subscribe(applyKeepAwake);

  return {
    setKeepAwake(isEnabled) {
      isKeptAwake = isEnabled;
      applyKeepAwake();
    },
  };
}
