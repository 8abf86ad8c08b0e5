/** An error whose message is written for users and can be shown as it is. */
export class UserFacingError extends Error {
  override name = 'UserFacingError'
}
