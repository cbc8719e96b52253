import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { phone } from './phone';

export const API_URL = 'https://api.prijato.test';

interface ApiRequest {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

class ApiReply {
  constructor(
    readonly status: number,
    readonly body?: unknown,
  ) {}
}

/** An error response in the API's envelope. */
export function createErrorReply(status: number, code: string, details: object = {}) {
  return new ApiReply(status, { error: { code, message: code, requestId: 'request-1', ...details } });
}

/** A handler for a request that fails without a response. */
export function failConnection(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** A handler for a request that the server accepts and never answers. */
export function hangRequest() {
  return new Promise<never>(() => {});
}

let routes: { route: string; response: unknown }[] = [];
let requests: ApiRequest[] = [];

/** Returns the path parameters when request matches a route such as `GET /invoices/:invoiceId`. */
function matchRoute(route: string, { method, path }: Pick<ApiRequest, 'method' | 'path'>) {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${path}`);
  return match && { ...match.groups };
}

/** The network of the component tests. */
export const fakeApi = {
  /** False makes every request fail although the phone has a network. */
  isReachable: true,

  /** response is a body, an error reply, or a function of the request that returns one. The latest wins. */
  setRoute(route: string, response: object | string | null | ((request: ApiRequest) => unknown)) {
    routes.unshift({ route, response });
  },

  /** Sets a route that loses to every route of setRoute, whichever is set first. */
  setDefaultRoute(route: string, response: object | null | ((request: ApiRequest) => unknown)) {
    routes.push({ route, response });
  },

  /** Returns the requests that reached the server, oldest first. */
  getRequests(route: string) {
    return requests.filter((request) => matchRoute(route, request));
  },

  async handleRequest({ method, url, headers, body = undefined }): Promise<ApiReply> {
    if (!phone.isConnected || !fakeApi.isReachable) failConnection();
    const { pathname: path, searchParams } = new URL(url);
    const match = routes.find(({ route }) => matchRoute(route, { method, path }));
    const params = (match && matchRoute(match.route, { method, path })) ?? {};
    const request = { method, path, params, query: Object.fromEntries(searchParams), headers, body };
    requests.push(request);
    if (!match) return createErrorReply(501, `fakeApi has no route for ${method} ${path}`);

    const result = await (typeof match.response === 'function' ? match.response(request) : match.response);
    if (result instanceof ApiReply) return result;
    return result == null ? new ApiReply(204) : new ApiReply(200, JSON.parse(JSON.stringify(result)));
  },

  reset() {
    fakeApi.isReachable = true;
    routes = [];
    requests = [];
    axios.defaults.adapter = sendAxiosRequest;
  },
};

const sendAxiosRequest: AxiosAdapter = async (config) => {
  let timer;
  const { status, body } = await Promise.race([
    fakeApi.handleRequest({
      method: config.method!.toUpperCase(),
      url: axios.getUri(config),
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    }),
    new Promise<never>((_resolve, reject) => {
      timer = setTimeout(() => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)), config.timeout);
    }),
  ]).finally(() => clearTimeout(timer));

  const response = { status, statusText: '', data: body, headers: {}, config };
  if (status >= 400) throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
  return response;
};
