import { Headline } from '@/components/ui'
import type { DailyPath } from '@/lib/api/generated/types.gen'
import { getFirstName } from '@/lib/format'

const REMAINING_DRILL_PHRASES = ['Three quick drills', 'Two drills to go', 'One drill to go']

function getHeadline(path: DailyPath): { lead: string; accent: string } {
  const buyerName = getFirstName(path.nextCall.persona.publicName)
  if (!path.hasHistory) return { lead: 'Your first path\n', accent: 'is ready.' }
  switch (path.status) {
    case 'open':
      return {
        lead: `${REMAINING_DRILL_PHRASES[path.drillsDone]},\nthen`,
        accent: `${buyerName} calls.`,
      }
    case 'drillsDone':
      return { lead: 'You’re warmed up.\n', accent: `${buyerName} is on the line.` }
    case 'complete':
      return {
        lead: 'Path complete.\n',
        accent: path.streakDays > 1 ? `${path.streakDays} days running.` : 'Your streak is on.',
      }
  }
}

export function HomeHeadline({ path }: { path: DailyPath }) {
  const { lead, accent } = getHeadline(path)
  return <Headline accent={accent}>{lead}</Headline>
}
