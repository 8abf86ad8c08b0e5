import { useQuery } from '@tanstack/react-query'

import { getDailyPath } from '@/lib/api/generated/sdk.gen'
import type { DailyPath } from '@/lib/api/generated/types.gen'
import { getMsUntilNextDay, getTimeZone } from '@/lib/localDay'

/** Without the time zone in the key, the cached path stays available offline after travel. */
export const DAILY_PATH_QUERY_KEY = ['dailyPath']

/** Allows for a phone's clock that runs slightly ahead of the server's. */
const NEW_DAY_MARGIN_MS = 5_000

async function fetchDailyPath(signal: AbortSignal): Promise<DailyPath> {
  return (await getDailyPath({ query: { timeZone: getTimeZone() }, signal })).data
}

/** Today's path. It is fetched again at midnight and whenever the app comes to the front. */
export function useDailyPath() {
  return useQuery({
    queryKey: DAILY_PATH_QUERY_KEY,
    queryFn: ({ signal }) => fetchDailyPath(signal),
    refetchOnWindowFocus: 'always',
    refetchInterval: () => getMsUntilNextDay() + NEW_DAY_MARGIN_MS,
  })
}
