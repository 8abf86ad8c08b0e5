import { AUTH_CALLBACK_PATH } from '@/lib/auth/identity'

/** On Android the sign-in redirect also reaches the router, which has no route for it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(AUTH_CALLBACK_PATH) ? null : path
}
