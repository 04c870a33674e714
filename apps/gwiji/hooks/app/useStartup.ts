import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { prepareRuntime } from '../../lib/runtime';
import { useRuntime } from './useRuntime';

const FONTS = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  SpaceGrotesk_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Returns whether fonts and local data are loaded. A failure is thrown to the error boundary. */
export function useStartup(): boolean {
  const runtime = useRuntime();
  const [result, setResult] = useState<{ isReady: boolean; error?: unknown }>({ isReady: false });

  useEffect(() => {
    Promise.all([loadAsync(FONTS), prepareRuntime(runtime)])
      .then(
        () => setResult({ isReady: true }),
        (error: unknown) => setResult({ isReady: false, error }),
      )
      .finally(SplashScreen.hide);
  }, [runtime]);

  if (result.error) throw result.error;
  return result.isReady;
}
