import { useRef, useState } from 'react'
import type { ScrollViewProps } from 'react-native'

/** Absorbs the rounding of fractional heights. */
const TOLERANCE = 2
const SCROLL_EVENT_INTERVAL_MS = 16

/** Whether a scroll view that is given `scrollProps` has content beyond its top or bottom edge. */
export function useScrollEdges() {
  const metrics = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 })
  const [hasContentAbove, setHasContentAbove] = useState(false)
  const [hasContentBelow, setHasContentBelow] = useState(false)

  function updateMetrics(changes: Partial<typeof metrics.current>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(metrics.current, changes)
    const remainingHeight = contentHeight - viewportHeight - Math.max(0, offset)
    setHasContentAbove(offset > TOLERANCE)
    setHasContentBelow(viewportHeight > 0 && remainingHeight > TOLERANCE)
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
  }
  return { hasContentAbove, hasContentBelow, scrollProps }
}
