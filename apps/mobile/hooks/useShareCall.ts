import { useMutation } from '@tanstack/react-query'

import { createShareImage, getShareImage } from '@/lib/api/generated/sdk.gen'
import { useServices } from '@/lib/services/ServicesContext'

/** Has the server draw the deal's image, downloads it and opens the share sheet. */
export function useShareCall(callId: string) {
  const { sharing } = useServices()
  return useMutation({
    async mutationFn() {
      await createShareImage({ path: { callId } })
      // The generated default is a Blob, whose bytes React Native cannot read directly.
      const response = await getShareImage({ path: { callId }, responseType: 'arraybuffer' })
      const png = new Uint8Array(response.data as unknown as ArrayBuffer)
      await sharing.shareImage(png, 'Share your deal')
    },
  })
}
