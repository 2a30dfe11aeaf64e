export function getApiUrl() {
  return process.env.E2E_API_URL!;
}

interface RequestOptions {
  token?: string;
  body?: unknown;
}

/** Calls the real server, to arrange data. Throws on an error status. */
export async function requestApi<Result>(method: string, path: string, { token, body }: RequestOptions = {}) {
  const response = await fetch(getApiUrl() + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  return (response.status === 204 ? undefined : await response.json()) as Result;
}
