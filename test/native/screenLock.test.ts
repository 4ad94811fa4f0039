import { expect, test, vi } from 'vitest';
import { createScreenLock } from '../../src/native/screenLock';

test('an activity that is recreated during a trip keeps the screen on', () => {
  const keepAwake = { activateKeepAwake: vi.fn() };
  const appVisibility = { subscribe: vi.fn() };
  createScreenLock(keepAwake, appVisibility).setKeepAwake(true);

  const [handleVisibilityChange] = appVisibility.subscribe.mock.lastCall;
  handleVisibilityChange(true);
  expect(keepAwake.activateKeepAwake).toHaveBeenCalledTimes(2);
});
