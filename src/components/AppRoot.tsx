import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createApp } from '@/src/actions/app';
import { launch } from '@/src/actions/launch';
import { autosave } from '@/src/actions/persist';
import { stopPlayback } from '@/src/actions/playback';
import { device } from '@/src/device';
import { AppContext, useSelected } from '@/src/hooks/useApp';
import { themedStyles } from '@/src/theme/useTheme';
import { DialogHost } from './dialogs/DialogHost';

void SplashScreen.preventAutoHideAsync();

export function AppRoot(): ReactNode {
  const styles = useStyles();
  const [app] = useState(() => createApp(device));
  const isLaunched = useSelected(app.library, ({ index }) => index !== null);

  useEffect(() => {
    void launch(app).finally(() => SplashScreen.hide());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'background') return;
      stopPlayback(app);
      void autosave(app);
    });
    return () => subscription.remove();
  }, [app]);

  return (
    <AppContext value={app}>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar style="auto" />
        {isLaunched && (
          <DialogHost>
            <Stack screenOptions={{ headerShown: false, contentStyle: styles.root }}>
              <Stack.Screen name="index" />
              {/* A swipe on the canvas draws, so it must not also go back. */}
              <Stack.Screen name="editor" options={{ gestureEnabled: false }} />
            </Stack>
          </DialogHost>
        )}
      </GestureHandlerRootView>
    </AppContext>
  );
}

const useStyles = themedStyles((colors) => ({ root: { flex: 1, backgroundColor: colors.page } }));
