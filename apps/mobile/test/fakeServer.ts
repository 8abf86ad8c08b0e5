// Shared by Jest and the screenshot gallery, so it imports nothing from React Native.

interface FakeRequest {
  method: string
  path: string
  query: Record<string, string>
  authorization: string | undefined
  body: unknown
}

export type FakeResponse = { status: number; body?: unknown } | 'networkError' | 'pending'
export type FakeHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>

/** Keyed by method and path. A `*` matches one path segment: `'GET /calls/*'`. */
export type FakeRoutes = Record<string, FakeResponse | FakeHandler>

export function respondWith(body: unknown, status = 200): FakeResponse {
  return { status, body }
}

export function respondWithError(status: number, message: string, code = 'error'): FakeResponse {
  return { status, body: { code, message } }
}

export class FakeServer {
  readonly requests: FakeRequest[] = []

  constructor(private routes: FakeRoutes) {}

  setRoutes(routes: FakeRoutes): void {
    this.routes = { ...this.routes, ...routes }
  }

  getRequests(routeKey: string): FakeRequest[] {
    return this.requests.filter((request) => matchesRoute(routeKey, request))
  }

  async handleRequest(request: FakeRequest): Promise<FakeResponse> {
    this.requests.push(request)
    const exactKey = `${request.method} ${request.path}`
    const route =
      this.routes[exactKey] ??
      Object.entries(this.routes).find(([routeKey]) => matchesRoute(routeKey, request))?.[1] ??
      respondWithError(404, `FakeServer has no route for ${exactKey}`)
    return typeof route === 'function' ? route(request) : route
  }
}

function matchesRoute(routeKey: string, { method, path }: FakeRequest): boolean {
  return new RegExp(`^${routeKey.replaceAll('*', '[^/]+')}$`).test(`${method} ${path}`)
}
