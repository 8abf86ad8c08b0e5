export interface Sharing {
  /** Opens the system share sheet with a PNG image. */
  shareImage: (png: Uint8Array<ArrayBuffer>, title: string) => Promise<void>
  /** Removes the copy that the last `shareImage` left on this phone, if any. */
  clearSharedImage: () => void
}

export const SHARE_IMAGE_FILE_NAME = 'full-ask-deal.png'
