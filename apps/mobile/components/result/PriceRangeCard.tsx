import { StyleSheet, View } from 'react-native'

import { Card, Divider, SplitRow, Text } from '@/components/ui'
import type { EndedCall } from '@/lib/calls/types'
import { formatMoney, getFirstName } from '@/lib/format'
import { colors } from '@/lib/theme'

const TRACK_HEIGHT = 6
const THUMB_SIZE = 18

/** Where the agreed price and the buyer's budget fall between the floor and the list price. */
export function PriceRangeCard({ call, agreedPrice }: { call: EndedCall; agreedPrice: number }) {
  const { floorPrice, listPrice } = call
  const budget = call.coaching?.budgetMax
  const name = getFirstName(call.persona.publicName)
  const getOffset = (price: number) =>
    `${Math.min(1, Math.max(0, (price - floorPrice) / (listPrice - floorPrice))) * 100}%` as const

  return (
    <Card>
      <View aria-hidden style={styles.range}>
        <View style={styles.track}>
          <View style={[styles.fill, { width: getOffset(agreedPrice) }]} />
        </View>
        <View style={styles.markers}>
          {budget ? <View style={[styles.budgetMarker, { left: getOffset(budget) }]} /> : null}
          <View style={[styles.thumb, { left: getOffset(agreedPrice) }]} />
        </View>
      </View>
      <SplitRow marginTop={-4}>
        <Text variant="secondary">Your lowest {formatMoney(floorPrice)}</Text>
        <Text variant="secondary" style={{ marginLeft: 'auto' }}>
          List {formatMoney(listPrice)}
        </Text>
      </SplitRow>
      {budget ? (
        <>
          <Divider />
          {budget > agreedPrice ? (
            <Text color={colors.text}>
              {name} could have paid{' '}
              <Text variant="figure" tone="buyer">
                {formatMoney(budget)}
              </Text>
              .
            </Text>
          ) : (
            <Text color={colors.text}>You got every dollar {name} could pay.</Text>
          )}
        </>
      ) : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  range: { height: THUMB_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT, backgroundColor: colors.track },
  fill: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT, backgroundColor: colors.positive },
  // Inset by half a thumb, so that a marker at either end stays on the track.
  markers: { position: 'absolute', top: 0, left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.text,
  },
  budgetMarker: {
    position: 'absolute',
    width: 3,
    height: THUMB_SIZE,
    borderRadius: 2,
    backgroundColor: colors.buyer,
  },
})
