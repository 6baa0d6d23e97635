/**
 * Returns an HTTP client for sample data and tests. `request` resolves with
 * `{ status, headers, body }`; the verb methods resolve with the body and throw on a refusal.
 */
export function createApiClient(serverUrl, getAccessToken) {
  async function request(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(getAccessToken && { authorization: `Bearer ${await getAccessToken()}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  const createVerb = (method) => async (path, body, headers) => {
    const response = await request(method, path, body, headers);
    if (response.status >= 400) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${response.body.error?.message}`
      );
    }
    return response.body;
  };

  return {
    request,
    get: createVerb('GET'),
    post: createVerb('POST'),
    put: createVerb('PUT'),
    patch: createVerb('PATCH'),
    delete: createVerb('DELETE'),
  };
}
