import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/Backdrop';
// In a browser this sends for the icons' font, ahead of the first screen.
import '@/components/Icon';
import { OverlayHost } from '@/components/OverlayHost';
import { darkTheme, lightTheme } from '@/constants/theme';
import { usePreferences } from '@/lib/device/preferences';
import { webAppHost } from '@/lib/device/web-app/host';
import { noteFirstRender } from '@/lib/helpers/first-frame';
import { queryClient } from '@/lib/sync/queries';
import { followZoneRules } from '@/lib/sync/zone-rules';
import { CrashBoundary } from './CrashBoundary';
import { Gate } from './navigation/Gate';
import { startApp } from './start';
import { ZoneRulesGate } from './ZoneRulesGate';

export function App(): ReactElement {
  const system = useColorScheme();
  const choice = usePreferences((preferences) => preferences.theme);
  const theme = (choice === 'system' ? system : choice) === 'dark' ? darkTheme : lightTheme;
  const [started, setStarted] = useState(false);

  useEffect(() => {
    void Promise.all([followZoneRules(), startApp()]).finally(() => setStarted(true));
  }, []);

  useEffect(() => {
    if (started) noteFirstRender();
  }, [started]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
    webAppHost?.setBarColor(theme.colors.background, theme.dark);
  }, [theme]);

  return (
    <SafeAreaProvider>
      <PaperProvider theme={theme}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={theme.dark ? 'light' : 'dark'} />
          <CrashBoundary>
            {started ? (
              <ZoneRulesGate>
                <Gate />
              </ZoneRulesGate>
            ) : (
              <Backdrop />
            )}
          </CrashBoundary>
          <OverlayHost />
        </QueryClientProvider>
      </PaperProvider>
    </SafeAreaProvider>
  );
}
