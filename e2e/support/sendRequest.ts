/** Sends a JSON request from the test process, and rejects unless it succeeds. */
export async function sendRequest<Result = void>(
  method: string,
  url: string,
  { token, body }: { token?: string; body?: object } = {},
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${responseText}`);
  }
  return JSON.parse(responseText || 'null');
}
