import { View } from 'react-native'
import Svg, { Circle, G, Line, Polygon, Text as SvgText } from 'react-native-svg'

import { useContentWidth } from '@/components/ui'
import { formatAverage, getRatingTone, MAX_RATING, type SkillProgress } from '@/lib/calls/skills'
import { formatSkill } from '@/lib/format'
import { colors, textRoles, tones } from '@/lib/theme'

const MAX_RADIUS = 80
/** Room on each side for the longest side label. */
const LABEL_WIDTH = 62
const LABEL_HEIGHT = 40
const LABEL_GAP = 11
const LABEL_LINE_HEIGHT = 15

interface Point {
  x: number
  y: number
}

/** The middle of a label's first baseline: above the top axis, below or beside the others. */
function getLabelPosition(tip: Point, center: Point): Point {
  const side = Math.sign(Math.round(tip.x - center.x))
  if (side === 0) return { x: tip.x, y: tip.y - LABEL_GAP - LABEL_LINE_HEIGHT }
  if (tip.y > center.y) return { x: tip.x + side * LABEL_GAP, y: tip.y + 2 * LABEL_GAP }
  return { x: tip.x + (side * (LABEL_WIDTH + LABEL_GAP)) / 2, y: tip.y }
}

export function SkillRadar({ skills }: { skills: readonly SkillProgress[] }) {
  const { cardWidth: width } = useContentWidth()
  const radius = Math.min(MAX_RADIUS, width / 2 - LABEL_WIDTH)
  const centerY = LABEL_HEIGHT + radius
  const height = centerY + radius * Math.cos(Math.PI / skills.length) + LABEL_HEIGHT

  const getPoint = (index: number, distance: number) => {
    const angle = (2 * Math.PI * index) / skills.length
    return { x: width / 2 + distance * Math.sin(angle), y: centerY - distance * Math.cos(angle) }
  }
  const formatPoints = (points: Point[]) => points.map(({ x, y }) => `${x},${y}`).join(' ')
  // An unrated skill has no vertex: drawing it at the center would read as a zero.
  const vertices = skills.flatMap(({ skill, average }, index) =>
    average === null
      ? []
      : [{ skill, average, ...getPoint(index, (radius * average) / MAX_RATING) }]
  )
  const description = skills
    .map(({ skill, average }) => `${formatSkill(skill)} ${formatAverage(average)}`)
    .join(', ')

  return (
    <View accessible role="img" aria-label={`Averages out of ${MAX_RATING}: ${description}`}>
      <Svg width={width} height={height}>
        {Array.from({ length: MAX_RATING }, (_, ringIndex) => (
          <Polygon
            key={ringIndex}
            points={formatPoints(
              skills.map((_skill, index) =>
                getPoint(index, (radius * (ringIndex + 1)) / MAX_RATING)
              )
            )}
            fill={colors.textSecondary}
            fillOpacity={0.025}
            stroke={colors.border}
          />
        ))}
        {skills.map(({ skill, average }, index) => {
          const tip = getPoint(index, radius)
          const { x: labelX, y: labelY } = getLabelPosition(tip, { x: width / 2, y: centerY })
          return (
            <G key={skill}>
              <Line x1={width / 2} y1={centerY} x2={tip.x} y2={tip.y} stroke={colors.divider} />
              <SvgText
                x={labelX}
                y={labelY}
                textAnchor="middle"
                fontSize={12}
                fontFamily={textRoles.caption.fontFamily}
                fill={colors.textBody}
              >
                {formatSkill(skill)}
              </SvgText>
              <SvgText
                x={labelX}
                y={labelY + LABEL_LINE_HEIGHT}
                textAnchor="middle"
                fontSize={12}
                fontFamily={textRoles.figureSmall.fontFamily}
                fill={tones[getRatingTone(average)].accent}
              >
                {formatAverage(average)}
              </SvgText>
            </G>
          )
        })}
        {vertices.length > 0 ? (
          <Polygon
            points={formatPoints(vertices)}
            fill={colors.positive}
            fillOpacity={0.2}
            stroke={colors.positive}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ) : null}
        {vertices.map(({ skill, average, x, y }) => (
          <Circle
            key={skill}
            cx={x}
            cy={y}
            r={4.5}
            fill={tones[getRatingTone(average)].accent}
            stroke={colors.card}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  )
}
