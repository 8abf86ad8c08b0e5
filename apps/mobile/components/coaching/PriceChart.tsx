import { useId } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg'

import {
  Card,
  CardHeader,
  Divider,
  SplitRow,
  Statistic,
  Text,
  useContentWidth,
} from '@/components/ui'
import type { Coaching } from '@/lib/api/generated/types.gen'
import { listMoments, type MomentKind } from '@/lib/calls/moments'
import { formatDuration, formatMoney } from '@/lib/format'
import { colors, tones } from '@/lib/theme'

import { MOMENT_STYLES } from './MomentCard'

const CHART_HEIGHT = 124
const MARKER_RADIUS = 10
const BASELINE_PADDING = 20
/** Arrows, so that the two markers differ by more than color. */
const MARKER_GLYPHS: Record<MomentKind, string> = {
  best: 'M-3.5 1.5 0 -2 3.5 1.5',
  costliest: 'M-3.5 -1.5 0 2 3.5 -1.5',
}

interface PriceChartProps {
  coaching: Coaching
  buyerName: string
  durationSec: number
}

export function PriceChart({ coaching, buyerName, durationSec }: PriceChartProps) {
  const { cardWidth: width } = useContentWidth()
  const gradientId = useId()
  const { priceCurve, budgetMax } = coaching
  const [firstPoint, lastPoint] = [priceCurve[0], priceCurve.at(-1)]
  if (!firstPoint || !lastPoint) return null

  const prices = priceCurve.map(({ price }) => price)
  const [lowestPrice, peakPrice] = [Math.min(...prices), Math.max(...prices)]
  const endSec = Math.max(durationSec, lastPoint.tOffsetSec, 1)
  const plotHeight = CHART_HEIGHT - MARKER_RADIUS - BASELINE_PADDING
  const getX = (seconds: number) => MARKER_RADIUS + (seconds / endSec) * (width - 2 * MARKER_RADIUS)
  const getY = (price: number) =>
    MARKER_RADIUS + ((budgetMax - price) / Math.max(budgetMax - lowestPrice, 1)) * plotHeight

  const steps = priceCurve
    .slice(1)
    .map((point) => `H${getX(point.tOffsetSec)}V${getY(point.price)}`)
  const linePath = `M0 ${getY(firstPoint.price)}${steps.join('')}H${width}`
  const description =
    `${buyerName} would have paid ${formatMoney(firstPoint.price)} at the start, ` +
    `${formatMoney(peakPrice)} at the peak and ${formatMoney(lastPoint.price)} at the end, ` +
    `with a budget of ${formatMoney(budgetMax)}.`

  return (
    <Card>
      <CardHeader label={`What ${buyerName} would have paid`} />
      <View accessible role="img" aria-label={description}>
        <Text variant="figureSmall" tone="buyer" style={{ marginBottom: -4 }}>
          Budget {formatMoney(budgetMax)}
        </Text>
        <Svg width={width} height={CHART_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.positive} stopOpacity={0.28} />
              <Stop offset={1} stopColor={colors.positive} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Line
            x1={0}
            x2={width}
            y1={getY(budgetMax)}
            y2={getY(budgetMax)}
            stroke={colors.buyer}
            strokeOpacity={0.7}
            strokeDasharray="4 4"
          />
          <Path d={`${linePath}V${CHART_HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.positive}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {listMoments(coaching).map(({ kind, turnIndex }) => {
            const point =
              priceCurve.find((candidate) => candidate.turnIndex >= turnIndex) ?? lastPoint
            return (
              <G key={kind} transform={`translate(${getX(point.tOffsetSec)} ${getY(point.price)})`}>
                <Circle
                  r={MARKER_RADIUS - 1}
                  fill={tones[MOMENT_STYLES[kind].tone].accent}
                  stroke={colors.card}
                  strokeWidth={2}
                />
                <Path
                  d={MARKER_GLYPHS[kind]}
                  fill="none"
                  stroke={colors.page}
                  strokeWidth={2}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </G>
            )
          })}
        </Svg>
        <SplitRow marginTop="$xs">
          <Text variant="figureSmall" tone="neutral">
            {formatDuration(0)}
          </Text>
          <Text variant="figureSmall" tone="neutral">
            {formatDuration(endSec)}
          </Text>
        </SplitRow>
      </View>
      <Divider />
      <SplitRow>
        <Statistic
          label="At the start"
          labelPosition="above"
          variant="figure"
          value={formatMoney(firstPoint.price)}
        />
        <Statistic
          label="At your best"
          labelPosition="above"
          variant="figure"
          tone="positive"
          value={formatMoney(peakPrice)}
        />
      </SplitRow>
    </Card>
  )
}
