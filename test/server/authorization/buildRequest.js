function encodeValue(value) {
  const text =
    typeof value === 'string' ? value : JSON.stringify(value ?? null);
  return encodeURIComponent(text.toWellFormed());
}

/**
 * Converts a route and its `input` to `{method, url, body}`. The fields that the path does not
 * take are the query of a GET and the body of a write; a DELETE has both. An array repeats its query key.
 */
export function buildRequest(route, input) {
  const [method, pattern] = route.split(' ');
  const fields = {...input};
  const path = pattern.replace(/:\w+|\*/g, parameter => {
    const key = parameter.replace(':', '');
    delete fields[key];
    return encodeValue(input[key]);
  });
  const query = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) =>
      [value].flat().map(item => `${key}=${encodeValue(item)}`),
    );
  const isRead = method === 'GET' || method === 'HEAD';
  return {
    method,
    url: isRead || method === 'DELETE' ? `${path}?${query.join('&')}` : path,
    body: isRead ? undefined : fields,
  };
}
