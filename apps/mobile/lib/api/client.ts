import axios, { isAxiosError, type AxiosInstance } from 'axios'

import { client } from '@/lib/api/generated/client.gen'
import { getAccessToken, refreshAccessToken } from '@/lib/auth/session'
import type { Services } from '@/lib/services/types'

const REQUEST_TIMEOUT_MS = 15_000

type Transport = Pick<Services, 'apiUrl' | 'httpAdapter'>

function createHttpClient({ httpAdapter }: Transport): AxiosInstance {
  return axios.create({ adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS })
}

/** Points the generated client at the server and attaches the session to its requests. */
export function configureApiClient(transport: Transport): void {
  const httpClient = createHttpClient(transport)
  // It has no interceptor, so a request is repeated at most once.
  const retryClient = createHttpClient(transport)

  httpClient.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) throw error
    const request = error.config
    const authorization = request?.headers.get('Authorization')
    if (!request || typeof authorization !== 'string') throw error

    // The server rejects a 401 before it acts, so repeating a write is safe here.
    const accessToken = await refreshAccessToken(authorization.replace('Bearer ', ''))
    request.headers.set('Authorization', `Bearer ${accessToken}`)
    return retryClient.request(request)
  })

  client.setConfig({
    axios: httpClient,
    baseURL: transport.apiUrl,
    auth: () => getAccessToken() ?? undefined,
  })
}
