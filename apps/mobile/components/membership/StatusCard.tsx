import BadgeCheck from 'lucide-react-native/icons/badge-check'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import CreditCard from 'lucide-react-native/icons/credit-card'

import { Notice } from '@/components/ui'
import type { Entitlement } from '@/lib/api/generated/types.gen'
import { PLAN_NAMES } from '@/lib/billing/plans'
import { formatDate } from '@/lib/format'

/** Renders nothing for a user who has never been a member. */
export function StatusCard({ entitlement }: { entitlement: Entitlement }) {
  const { plan, status, expiresAt } = entitlement
  if (status === 'none' || !expiresAt) return null

  const date = formatDate(expiresAt)
  const notices = {
    active: { icon: BadgeCheck, tone: 'positive', message: `Paid through ${date}.` },
    grace: {
      icon: CreditCard,
      tone: 'caution',
      message: `Your payment was due on ${date}. Update it in your store account to keep your unlimited calls.`,
    },
    expired: { icon: CalendarX, tone: 'neutral', message: `Ended on ${date}.` },
  } as const
  return <Notice title={`${PLAN_NAMES[plan]} membership`} {...notices[status]} />
}
