import { useFonts } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, useState } from 'react'

import { useServices } from '@/lib/services/ServicesContext'
import { initializeApp } from '@/lib/startup'
import { fontAssets } from '@/lib/theme'

/** Starts the app, and hides the splash screen once the right first screen can be drawn. */
export function useIsAppReady(): boolean {
  const services = useServices()
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const [isInitialized, setIsInitialized] = useState(false)
  const isReady = isInitialized && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    void initializeApp(services).then(() => setIsInitialized(true))
  }, [services])

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  return isReady
}
