import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

import type { Outcome } from '@/lib/api/generated/types.gen'

const FEEDBACK_BY_OUTCOME: Partial<Record<Outcome, NotificationFeedbackType>> = {
  deal: NotificationFeedbackType.Success,
  walkout: NotificationFeedbackType.Error,
}

export function playOutcomeHaptic(outcome: Outcome): void {
  const feedback = FEEDBACK_BY_OUTCOME[outcome]
  // A phone without a haptic engine rejects, which is of no consequence.
  if (feedback) notificationAsync(feedback).catch(() => undefined)
}
