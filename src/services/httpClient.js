import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

// axios drops `withCredentials` on React Native's Request, and Expo's fetch then sends cookies.
const fetchWithoutCookies = (request, options) =>
  fetch(request, { ...options, credentials: 'omit' });

export function createHttpClient(clock) {
  /**
   * Resolves with `{ status, retryAfter }` for any response, or with `{ errorCode }` ('timeout' or
   * 'unreachable'). The axios error is not logged because it contains the secret URL.
   */
  async function sendRequest({ url, method, headers, body }) {
    const abortController = new AbortController();
    const cancelTimeout = clock.setTimer(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await axios.request({
        url,
        method,
        headers,
        data: body,
        // The default adapter follows redirects, which turns a POST into an empty GET.
        adapter: 'fetch',
        env: { fetch: fetchWithoutCookies },
        fetchOptions: { redirect: 'manual' },
        signal: abortController.signal,
        transformRequest: (data) => data,
        responseType: 'text',
        validateStatus: null,
        withCredentials: false,
      });
      return { status: response.status, retryAfter: response.headers.get('retry-after') ?? null };
    } catch {
      return { errorCode: abortController.signal.aborted ? 'timeout' : 'unreachable' };
    } finally {
      cancelTimeout();
    }
  }

  return { sendRequest };
}
