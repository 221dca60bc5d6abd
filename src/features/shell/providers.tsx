import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TamaguiProvider } from 'tamagui';

import { useColors, useThemeName } from '@/hooks/use-colors';

import { tamaguiConfig } from '../../../tamagui.config';

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const themeName = useThemeName();
  const { page } = useColors();
  const base = themeName === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
        <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
          {children}
          <StatusBar style="auto" />
        </ThemeProvider>
      </TamaguiProvider>
    </GestureHandlerRootView>
  );
}
