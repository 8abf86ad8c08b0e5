import { DarkTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { colors, ThemeProvider } from '@/lib/theme'

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } }

/** ExpoRoot supplies the safe area provider. */
export function RootProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style="light" />
      <NavigationThemeProvider value={NAVIGATION_THEME}>
        <ThemeProvider>{children}</ThemeProvider>
      </NavigationThemeProvider>
    </GestureHandlerRootView>
  )
}
