import type { SignInResponse } from '@spanwise/core';
import type { MailCatcher } from './mailCatcher';

/** `send` returns any response. The other methods return the body, and throw unless it is a 2xx. */
export function createApiClient(baseUrl: string, accessToken?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: JSON.parse(text || 'null') as unknown,
    };
  }

  function createMethod(method: string) {
    return async <Result>(path: string, body?: unknown) => {
      const response = await send(method, path, body);
      if (response.status >= 300) {
        throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
      }
      return response.body as Result;
    };
  }

  return {
    accessToken,
    send,
    get: createMethod('GET'),
    post: createMethod('POST'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Signs in with a mailed code, as any user does. */
export async function signInClient(
  baseUrl: string,
  mailCatcher: MailCatcher,
  email: string,
): Promise<ApiClient> {
  const anonymousClient = createApiClient(baseUrl);
  await anonymousClient.post('/auth/code', { email });
  const code = mailCatcher.getLatestCode(email);
  const { accessToken } = await anonymousClient.post<SignInResponse>('/auth/verify', {
    email,
    code,
  });
  return createApiClient(baseUrl, accessToken);
}
