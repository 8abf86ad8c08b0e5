import { useEffect, useState } from 'react'

import type { AudioRoute } from '@/lib/audio/driver'
import { useServices } from '@/lib/services/ServicesContext'

const ROUTE_POLL_INTERVAL_MS = 500

export function useAudioRoute(): AudioRoute {
  const { audio, crashReporter } = useServices()
  const [route, setRoute] = useState<AudioRoute>('speaker')

  useEffect(() => {
    function pollRoute(): void {
      audio.getRoute().then(setRoute, (error: unknown) => {
        clearInterval(timer)
        crashReporter.reportError(error)
      })
    }
    const timer = setInterval(pollRoute, ROUTE_POLL_INTERVAL_MS)
    pollRoute()
    return () => clearInterval(timer)
  }, [audio, crashReporter])

  return route
}
