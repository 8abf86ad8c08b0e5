import type { LucideIcon } from 'lucide-react-native'
import DoorOpen from 'lucide-react-native/icons/door-open'
import Handshake from 'lucide-react-native/icons/handshake'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import TimerOff from 'lucide-react-native/icons/timer-off'
import Unplug from 'lucide-react-native/icons/unplug'

import type { PortraitMood } from '@/components/ui'
import type { CallOutcome } from '@/lib/calls/types'
import { formatMoney } from '@/lib/format'
import type { Tone } from '@/lib/theme'

interface OutcomeStyle {
  label: string
  tone: Tone
  icon: LucideIcon
  mood: PortraitMood
}

export const OUTCOME_STYLES: Record<CallOutcome, OutcomeStyle> = {
  deal: { label: 'Deal closed', tone: 'positive', icon: Handshake, mood: 'pleased' },
  walkout: { label: 'Lost deal', tone: 'negative', icon: DoorOpen, mood: 'angry' },
  timeout: { label: 'Out of time', tone: 'caution', icon: TimerOff, mood: 'skeptical' },
  userEnded: { label: 'Ended early', tone: 'neutral', icon: PhoneOff, mood: 'neutral' },
  error: { label: 'Call dropped', tone: 'neutral', icon: Unplug, mood: 'concerned' },
}

export interface CallScore {
  outcome: CallOutcome
  agreedPrice: number | null
}

/** The agreed price of a deal, or the name of any other outcome. */
export function formatScore({ outcome, agreedPrice }: CallScore): string {
  return agreedPrice === null ? OUTCOME_STYLES[outcome].label : formatMoney(agreedPrice)
}
