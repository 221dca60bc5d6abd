import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'band';

let isOn = false;
let lastRequest = Promise.resolve();

/** A browser may refuse the lock, in a hidden tab or on a low battery. The band plays on regardless. */
export function keepScreenAwake(shouldStayOn: boolean): void {
  if (shouldStayOn === isOn) return;
  isOn = shouldStayOn;
  // In turn, or a quick Play and Stop would let go of the lock before it was granted.
  lastRequest = lastRequest.then(() => (shouldStayOn ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG))).catch(() => {});
}
