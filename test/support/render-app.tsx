import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { dismissToast } from '@/components/ui/toast';
import { startUp } from '@/features/shell/start-up';

/** Lets promises, timers (which the router fakes) and the renders that follow them run. */
export async function settle(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Reads the stores from storage as a starting app does. Call it before seeding them through their own actions. */
export async function loadStores() {
  expect(await startUp()).toEqual([]);
}

/** Starts the whole app on what storage holds. Calling it again is a restart. */
export async function renderApp(initialUrl = '/') {
  if (!screen.isDetached) {
    await settle(1000);
    screen.unmount();
  }
  dismissToast();
  const app = renderRouter('./src/app', { initialUrl });
  await settle();
  return app;
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

/** Moves a slider by single steps, as a screen reader does. */
export async function nudge(label: string, steps: number) {
  for (let step = 0; step < Math.abs(steps); step++) {
    const actionName = steps > 0 ? 'increment' : 'decrement';
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  await settle();
}
