import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { getDrillSpeech } from '@/lib/api/generated/sdk.gen'
import { useServices } from '@/lib/services/ServicesContext'

export type DrillLine = 'buyer' | 'model'
export type DrillSpeech = ReturnType<typeof useDrillSpeech>

/** Plays a drill's buyer line or model line, one at a time. */
export function useDrillSpeech(drillId: string) {
  const { apiUrl, audio } = useServices()
  const [playingLine, setPlayingLine] = useState<DrillLine | null>(null)
  const [failedLine, setFailedLine] = useState<DrillLine | null>(null)
  const activeRequest = useRef<AbortController | null>(null)

  function stopLine(): void {
    if (!activeRequest.current) return
    activeRequest.current.abort()
    activeRequest.current = null
    audio.release()
    setPlayingLine(null)
  }

  async function playLine(line: DrillLine): Promise<void> {
    stopLine()
    const { signal } = (activeRequest.current = new AbortController())
    const finishLine = (hasFailed: boolean) => {
      if (signal.aborted) return
      stopLine()
      if (hasFailed) setFailedLine(line)
    }
    setPlayingLine(line)
    setFailedLine(null)
    try {
      // The URL is short-lived, so each playback requests its own.
      const { data } = await getDrillSpeech({ path: { drillId }, query: { line }, signal })
      if (signal.aborted) return
      const queue = audio.startPlayback({
        onFinish: ({ hasFailedClip }) => finishLine(hasFailedClip),
        onInterruption: () => finishLine(false),
      })
      queue.enqueueClip(apiUrl + data.url)
      queue.closeQueue()
    } catch {
      finishLine(true)
    }
  }

  const stopOnUnmount = useEffectEvent(stopLine)
  useEffect(() => () => stopOnUnmount(), [])

  return { playingLine, failedLine, playLine, stopLine }
}
