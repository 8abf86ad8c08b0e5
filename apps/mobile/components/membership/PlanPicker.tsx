import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { View } from 'react-native'

import { Card, Icon, Pill, SplitRow, Text, Touchable, XStack, YStack } from '@/components/ui'
import type { Plan, PlanId } from '@/lib/billing/billing'
import {
  calculateSavingsPercent,
  describeBillingPeriod,
  formatPlanPrice,
  PLAN_NAMES,
} from '@/lib/billing/plans'
import { colors, spacing } from '@/lib/theme'

interface PlanPickerProps {
  plans: Plan[]
  selectedPlanId: PlanId
  onSelect: (planId: PlanId) => void
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps) {
  function renderPlan(plan: Plan) {
    const isSelected = plan.id === selectedPlanId
    const tone = isSelected ? 'positive' : 'neutral'
    const savingsPercent = calculateSavingsPercent(plan, plans)
    const name = PLAN_NAMES[plan.id]
    const price = formatPlanPrice(plan)
    const period = describeBillingPeriod(plan)
    return (
      <Touchable
        key={plan.id}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={`${name}, ${price}. ${period}`}
        onPress={() => onSelect(plan.id)}
      >
        <Card
          tone={tone}
          isTinted={isSelected}
          borderColor={isSelected ? colors.positive : colors.border}
          paddingVertical="$gap"
        >
          <XStack gap="$md">
            <Icon icon={isSelected ? CircleCheck : Circle} size={24} tone={tone} />
            <YStack flex={1} gap={2}>
              <SplitRow>
                <XStack gap="$sm" flexWrap="wrap" flexShrink={1}>
                  <Text variant="title">{name}</Text>
                  {savingsPercent ? (
                    <Pill label={`Save ${savingsPercent}%`} tone="positive" size="small" />
                  ) : null}
                </XStack>
                <Text variant="figure">{price}</Text>
              </SplitRow>
              <Text variant="secondary">{period}</Text>
            </YStack>
          </XStack>
        </Card>
      </Touchable>
    )
  }

  return (
    <View role="radiogroup" aria-label="Plans" style={{ gap: spacing.md }}>
      {plans.map(renderPlan)}
    </View>
  )
}
