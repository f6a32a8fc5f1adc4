import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { fonts } from '@/constants/theme';

import { useTokenPersistence } from './useTokenPersistence';

const FONT_SOURCES = {
  [fonts.serif]: DMSerifDisplay_400Regular,
  [fonts.regular]: Outfit_400Regular,
  [fonts.medium]: Outfit_500Medium,
  [fonts.semibold]: Outfit_600SemiBold,
  [fonts.mono]: SpaceMono_400Regular,
};

/** Loads the fonts, the session and the query cache behind the splash screen. True once done. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isTokenRestored = useTokenPersistence();
  const isCacheRestoring = useIsRestoring();
  const isReady = (areFontsLoaded || fontError !== null) && isTokenRestored && !isCacheRestoring;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
