import { Stack, useIsFocused } from 'expo-router';
import type { CSSProperties, PropsWithChildren, ReactElement } from 'react';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } satisfies CSSProperties;

function HiddenWhileCovered({ children }: PropsWithChildren): ReactElement {
  return <div style={{ ...FILL, visibility: useIsFocused() ? 'visible' : 'hidden' }}>{children}</div>;
}

/**
 * A covered screen stays laid out, as on a phone; in a browser only a transparent presentation leaves it so.
 * Otherwise its rows measure as nothing, and a list draws every one of them to fill itself and loses its place.
 */
export function ScreenStack(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => <HiddenWhileCovered>{children}</HiddenWhileCovered>}
    />
  );
}
