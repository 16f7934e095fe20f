const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * Someone calling the API. `get(path)`, `post(path, body)` and the rest resolve
 * to the body of a success, and throw on anything else. Under `tries`, the same
 * calls resolve to `{status, headers, body, bytes}` whatever happens.
 */
export function callerFor(url, token) {
  async function send(method, path, body, headers) {
    const isJson = body?.constructor === Object || Array.isArray(body);
    const response = await fetch(new URL(path, url), {
      method: method.toUpperCase(),
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers
      .get('Content-Type')
      ?.startsWith('application/json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: gotJson ? JSON.parse(bytes) : bytes.toString(),
      bytes,
    };
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest);
    if (status >= 300)
      throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  const byMethod = call =>
    Object.fromEntries(
      METHODS.map(method => [method, (...args) => call(method, ...args)]),
    );
  return { ...byMethod(succeed), tries: byMethod(send), url, token };
}
