import '@/lib/i18n';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { sharedStyles } from '@/components/ui/sharedStyles';
import { colors } from '@/constants/theme';
import { queryClient } from '@/lib/queryClient';
import { persistOptions } from '@/lib/queryPersistence';

import { RootStack } from './components/RootStack';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView style={sharedStyles.screen}>
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <ThemeProvider value={navigationTheme}>
            <StatusBar style="light" />
            <RootStack />
          </ThemeProvider>
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
