import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { AccessTokenManager } from './accessTokenManager';
import { hasErrorStatus } from './apiError';

type RequestWithoutBody = <Data = void>(url: string, config?: AxiosRequestConfig) => Promise<AxiosResponse<Data>>;

type RequestWithBody = <Data = void>(
  url: string,
  data?: unknown,
  config?: AxiosRequestConfig,
) => Promise<AxiosResponse<Data>>;

export interface Api {
  get: RequestWithoutBody;
  delete: RequestWithoutBody;
  post: RequestWithBody;
  put: RequestWithBody;
  patch: RequestWithBody;
}

/** Calls send with an Authorization value, and once more with a refreshed one after a 401. */
export async function sendAuthorized<Result>(
  tokens: AccessTokenManager,
  send: (authorization: string) => Promise<Result>,
): Promise<Result> {
  const accessToken = await tokens.getAccessToken();
  try {
    return await send(`Bearer ${accessToken}`);
  } catch (error) {
    if (!hasErrorStatus(error, 401)) throw error;
    tokens.discardAccessToken(accessToken);
    return send(`Bearer ${await tokens.getAccessToken()}`);
  }
}

/** Creates the client of one session. It cannot send a request with another session's token. */
export function createSessionClient(httpClient: AxiosInstance, tokens: AccessTokenManager): Api {
  function sendRequest<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
    return sendAuthorized(tokens, (Authorization) =>
      httpClient.request<Data>({ ...config, headers: { ...config.headers, Authorization } }),
    );
  }

  return {
    get: (url, config) => sendRequest({ ...config, method: 'get', url }),
    delete: (url, config) => sendRequest({ ...config, method: 'delete', url }),
    post: (url, data, config) => sendRequest({ ...config, method: 'post', url, data }),
    put: (url, data, config) => sendRequest({ ...config, method: 'put', url, data }),
    patch: (url, data, config) => sendRequest({ ...config, method: 'patch', url, data }),
  };
}
