import { isAxiosError } from 'axios'
import { z } from 'zod'

import { UserFacingError } from '@/lib/errors'

const errorBodySchema = z.object({ code: z.string(), message: z.string() })

function parseErrorBody(error: unknown): z.infer<typeof errorBodySchema> | undefined {
  return isAxiosError(error) ? errorBodySchema.safeParse(error.response?.data).data : undefined
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined
}

export function getErrorCode(error: unknown): string | undefined {
  return parseErrorBody(error)?.code
}

/** True when no response arrived: the server is unreachable or the request timed out. */
function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response
}

/** True when the same request could succeed later. */
export function isTransientError(error: unknown): boolean {
  return isNetworkError(error) || (getErrorStatus(error) ?? 0) >= 500
}

/** True for a failure that points to a defect in the app, such as an invalid response body. */
export function isUnexpectedError(error: unknown): boolean {
  return !isAxiosError(error) && !(error instanceof UserFacingError)
}

/** Returns a message that is fit to show to the user, for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message
  if (isNetworkError(error)) return 'We couldn’t reach Full Ask. Check your connection.'
  return parseErrorBody(error)?.message ?? 'Something went wrong on our side. Please try again.'
}
