import { SHARE_IMAGE_FILE_NAME, type Sharing } from '@/lib/sharing/sharing'

/** A desktop browser has no share sheet, so the preview downloads the image. */
export const browserSharing: Sharing = {
  shareImage(png) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([png], { type: 'image/png' }))
    link.download = SHARE_IMAGE_FILE_NAME
    link.click()
    URL.revokeObjectURL(link.href)
    return Promise.resolve()
  },
  clearSharedImage: () => undefined,
}
