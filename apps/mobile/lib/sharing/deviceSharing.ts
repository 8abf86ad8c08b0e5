import { File, Paths } from 'expo-file-system'
import { isAvailableAsync, shareAsync } from 'expo-sharing'

import { UserFacingError } from '@/lib/errors'

import { SHARE_IMAGE_FILE_NAME, type Sharing } from './sharing'

export const deviceSharing: Sharing = {
  // The file outlives this call: on Android the receiving app may read it after the sheet closes.
  async shareImage(png, title) {
    if (!(await isAvailableAsync())) throw new UserFacingError('This phone can’t share images.')
    const file = new File(Paths.cache, SHARE_IMAGE_FILE_NAME)
    file.create({ overwrite: true })
    file.write(png)
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title })
  },

  clearSharedImage() {
    const file = new File(Paths.cache, SHARE_IMAGE_FILE_NAME)
    if (file.exists) file.delete()
  },
}
