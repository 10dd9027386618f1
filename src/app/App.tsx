import '@/theme/global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import {
  Appearance,
  KeyboardAvoidingView,
  Platform,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Toasts } from '@/components/ui/Toasts';
import { loadSettings, settingsStore } from '@/stores/settings';
import { FONT_FILES } from '@/theme/fonts';
import { LayoutContext, layoutFor } from '@/theme/layout';
import { SchemeContext, usePalette } from '@/theme/palette';
import { ThemedRoot } from '@/theme/ThemedRoot';

import { Navigator } from './Navigator';

// The splash screen stays until the theme is known, so the wrong one never flashes.
void preventAutoHideAsync();

function SafeWindow(): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { page } = usePalette();
  useEffect(() => void setBackgroundColorAsync(page).finally(hideAsync), [page]);
  return (
    <LayoutContext value={layoutFor(width - left - right, height - top - bottom, fontScale)}>
      <ThemedRoot>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={{ flex: 1, backgroundColor: page }}
        >
          <View
            style={{
              flex: 1,
              paddingTop: top,
              paddingBottom: bottom,
              paddingLeft: left,
              paddingRight: right,
            }}
          >
            <Navigator />
          </View>
        </KeyboardAvoidingView>
        <Toasts />
      </ThemedRoot>
    </LayoutContext>
  );
}

export function App(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const { theme, isLoaded } = useStore(settingsStore);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  useEffect(() => void loadSettings(), []);
  // Scroll indicators and selection handles are the system's own, and must suit the chosen theme too.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  if (!isLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <SafeWindow />
      </SchemeContext>
    </SafeAreaProvider>
  );
}
