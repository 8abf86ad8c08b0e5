import path from 'node:path'

export const ROOT_DIRECTORY = path.resolve(__dirname, '..')
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/backend')
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile')
export const MOBILE_DEV_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev')
