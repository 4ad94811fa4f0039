/** `send` returns any response. The other methods return the body, and throw unless it is a 2xx. */
export function createApiClient(baseUrl: string, accessToken?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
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
      body: text === '' ? null : JSON.parse(text),
    };
  }

  const createMethod = (method: string) => async (path: string, body?: unknown) => {
    const response = await send(method, path, body);
    if (response.status >= 300) {
      throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
    }
    return response.body;
  };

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
