import { Children, Fragment, type ReactNode } from 'react'
import { View } from 'react-native'

import type { TextVariant, Tone } from '@/lib/theme/tokens'

import { Card } from './Card'
import { Divider, SplitRow } from './Stacks'
import { Text } from './Text'

interface NumberRowProps {
  label: string
  /** A string is set as a figure; an element is rendered as it is. */
  value: ReactNode
  tone?: Tone
}

export function NumberRow({ label, value, tone }: NumberRowProps) {
  return (
    <View accessible>
      <SplitRow>
        <Text style={{ flexGrow: 1, flexBasis: '40%' }}>{label}</Text>
        <View style={{ marginLeft: 'auto' }}>
          {typeof value === 'string' ? (
            <Text variant="figure" tone={tone}>
              {value}
            </Text>
          ) : (
            value
          )}
        </View>
      </SplitRow>
    </View>
  )
}

/** A card with a divider between its children. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  )
}

interface StatisticProps {
  label: string
  value: string
  tone?: Tone
  variant?: TextVariant
  labelPosition?: 'above' | 'below'
}

export function Statistic({
  label,
  value,
  tone,
  variant = 'figureMedium',
  labelPosition = 'below',
}: StatisticProps) {
  const flexDirection = labelPosition === 'above' ? 'column' : 'column-reverse'
  return (
    <View accessible style={{ flexDirection, gap: 2, maxWidth: '100%' }}>
      <Text variant="secondary">{label}</Text>
      <Text variant={variant} tone={tone}>
        {value}
      </Text>
    </View>
  )
}
