import { CallLoader } from '@/components/pastCall/CallLoader'
import { Screen, ScreenHeader } from '@/components/ui'

import { CallOverview, ScorePill } from './CallOverview'
import { TranscriptList } from './TranscriptList'

export function TranscriptScreen() {
  return (
    <CallLoader title="Transcript">
      {(call) => (
        <Screen
          layout="list"
          header={<ScreenHeader title="Transcript" trailing={<ScorePill call={call} />} />}
        >
          <TranscriptList call={call} header={<CallOverview call={call} />} />
        </Screen>
      )}
    </CallLoader>
  )
}
