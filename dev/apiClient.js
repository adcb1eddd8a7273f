/** An API client for the sample data, tests and benchmarks. */

/** Returns a transport that sends requests over HTTP to `baseUrl`. */
export function createHttpTransport(baseUrl) {
  return async ({method, url, headers, payload}) => {
    const response = await fetch(baseUrl + url, {
      method,
      headers,
      body: payload,
    });
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      rawPayload: Buffer.from(await response.arrayBuffer()),
    };
  };
}

/**
 * `send(method, url, body, headers)` resolves to `{status, headers, body}` for any status;
 * `body` is parsed JSON or a Buffer. `get`, `post`, `put`, `patch` and `delete` resolve to
 * the body, and reject from status 400.
 *
 * @param transport createHttpTransport(baseUrl), or a Fastify server's `inject`.
 */
export function createApiClient(transport, token) {
  async function send(method, url, body, headers) {
    const response = await transport({
      method,
      url,
      payload: body && JSON.stringify(body),
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body && {'content-type': 'application/json'}),
        ...headers,
      },
    });
    const isJson =
      response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? JSON.parse(response.rawPayload) : response.rawPayload,
    };
  }

  const createMethod = method => async (url, body, headers) => {
    const response = await send(method, url, body, headers);
    if (response.status >= 400) {
      throw new Error(
        `${method} ${url} failed: status=${response.status}, body=${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };

  return {
    token,
    send,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
    cloneWithToken: otherToken => createApiClient(transport, otherToken),
  };
}
