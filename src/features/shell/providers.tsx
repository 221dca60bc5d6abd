import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TamaguiProvider } from 'tamagui';

import { COLORS } from '@/constants/colors';
import { ColorsContext } from '@/hooks/use-colors';

import { tamaguiConfig } from '../../../tamagui.config';

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = COLORS[themeName];
  const base = themeName === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <ColorsContext value={colors}>
        <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
          <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
            {children}
            <StatusBar style="auto" />
          </ThemeProvider>
        </TamaguiProvider>
      </ColorsContext>
    </GestureHandlerRootView>
  );
}
