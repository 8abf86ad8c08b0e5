import { TamaguiProvider } from '@tamagui/core'
import type { ReactNode } from 'react'

import { tamaguiConfig } from '@/tamagui.config'

export function ThemeProvider({ children }: { children: ReactNode }) {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
      {children}
    </TamaguiProvider>
  )
}
