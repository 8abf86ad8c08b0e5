import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios'

import type { FakeServer } from '@/test/fakeServer'

function rejectAfterTimeout(config: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    const error = new AxiosError('Request timed out', AxiosError.ECONNABORTED, config)
    setTimeout(() => reject(error), config.timeout)
  })
}

export function createFakeHttpAdapter(server: FakeServer): AxiosAdapter {
  return async (config) => {
    const url = new URL(config.url ?? '', config.baseURL || undefined)
    const authorization = config.headers.get('Authorization')
    const result = await server.handleRequest({
      method: (config.method ?? 'get').toUpperCase(),
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      authorization: typeof authorization === 'string' ? authorization : undefined,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    })
    if (result === 'pending') return rejectAfterTimeout(config)
    if (result === 'networkError') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    }

    const { status, body } = result
    const response = { status, statusText: '', headers: {}, config, data: body ?? '' }
    if (status < 400) return response
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response)
  }
}
