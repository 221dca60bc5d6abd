import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const TAG = 'band';

let isOn = false;
let lastRequest = Promise.resolve();

/** A browser may refuse the lock, in a hidden tab or on a low battery. The band plays on regardless. */
function request(change: (tag: string) => Promise<void>): void {
  // In turn, or a quick Play and Stop would let go of the lock before it was granted.
  lastRequest = lastRequest.then(() => change(TAG)).catch(() => {});
}

export function keepScreenAwake(shouldStayOn: boolean): void {
  if (shouldStayOn === isOn) return;
  isOn = shouldStayOn;
  request(isOn ? activateKeepAwakeAsync : deactivateKeepAwake);
}

// A browser drops the lock with a hidden tab, and Android with the activity. Android also ignores a tag that it still lists.
AppState.addEventListener('change', (state) => {
  if (state !== 'active') return;
  request(deactivateKeepAwake);
  if (isOn) request(activateKeepAwakeAsync);
});
