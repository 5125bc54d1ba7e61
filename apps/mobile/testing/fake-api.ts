export const FAKE_API_URL = 'https://api.test';

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** The parsed JSON body, or an upload's text fields and `file`. */
  body: unknown;
}

/** A JSON body, `null` for 204, a `Response`, or a function that returns one of them or throws a network failure. */
export type ApiHandler = object | null | ((request: RecordedRequest) => unknown);

/** Keys are a method and a path, such as `GET /trips/{id}`. A literal path wins over one with parameters. */
export type ApiHandlers = Record<string, ApiHandler>;

export interface FakeApi {
  fetch: (request: Request) => Promise<Response>;
  setHandlers: (handlers: ApiHandlers) => void;
  listRequests: (route: string) => RecordedRequest[];
}

export function createErrorResponse(status: number, errorCode: string, fields?: Record<string, string>): Response {
  return Response.json({ errorCode, message: errorCode, fields }, { status });
}

export function createPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

/** A handler that keeps its request loading. */
export function neverRespond(): Promise<never> {
  return new Promise(() => undefined);
}

function matchesRoute(route: string, { method, path }: RecordedRequest): boolean {
  return new RegExp(`^${route.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

function toResponse(result: unknown): Response {
  if (result instanceof Response) return result.clone();
  return result === null || result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
}

/** A request without a handler gets a 404. */
export function createFakeApi(initialHandlers: ApiHandlers = {}): FakeApi {
  const handlers = { ...initialHandlers };
  const requests: RecordedRequest[] = [];

  return {
    async fetch(request) {
      const { pathname, searchParams } = new URL(request.url);
      const text = await request.text();
      const recorded: RecordedRequest = {
        method: request.method,
        path: pathname,
        query: Object.fromEntries(searchParams),
        body: text ? JSON.parse(text) : undefined,
      };
      requests.push(recorded);

      const route = [`${request.method} ${pathname}`, ...Object.keys(handlers)].find(
        (candidate) => candidate in handlers && matchesRoute(candidate, recorded),
      );
      if (!route) return createErrorResponse(404, 'not_found');
      const handler = handlers[route];
      return toResponse(typeof handler === 'function' ? await handler(recorded) : handler);
    },
    setHandlers: (newHandlers) => void Object.assign(handlers, newHandlers),
    listRequests: (route) => requests.filter((request) => matchesRoute(route, request)),
  };
}
