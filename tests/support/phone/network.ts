import { FakeNetwork, type RecordedRequest } from '../../../dev/fakes/FakeNetwork';

/** Shared by every phone in a test file, because they share the global `fetch`. */
export const network = new FakeNetwork();

const IDLE_INTERVAL_MS = 150;

/** Resolves after one whole interval without a request in flight. */
export async function waitForIdleNetwork() {
  let wasBusy;
  let requestCount;
  do {
    wasBusy = network.pendingRequestCount > 0;
    requestCount = network.requests.length;
    await new Promise((resolve) => setTimeout(resolve, IDLE_INTERVAL_MS));
  } while (wasBusy || network.requests.length > requestCount);
}

export function isFirestoreWrite({ url }: RecordedRequest) {
  return url.includes('documents:commit');
}

export function isAuthRequest({ url }: RecordedRequest) {
  return /identitytoolkit|securetoken/.test(url);
}

export function isCallTo(functionName: string) {
  return ({ url }: RecordedRequest) => url.endsWith(`/${functionName}`);
}

/** Matching requests fail before they reach the server. */
export function dropRequests(isMatch: (request: RecordedRequest) => boolean) {
  network.interceptor = async (request, send) => {
    if (isMatch(request)) throw new TypeError('Network request failed');
    return send();
  };
}

/** Matching requests take effect on the server, and then fail. */
export function dropReplies(isMatch: (request: RecordedRequest) => boolean) {
  network.interceptor = async (request, send) => {
    const response = await send();
    if (isMatch(request)) throw new TypeError('Network request failed');
    return response;
  };
}

/** Matching requests never settle. */
export function stallRequests(isMatch: (request: RecordedRequest) => boolean) {
  network.interceptor = (request, send) => (isMatch(request) ? new Promise(() => {}) : send());
}

export function replyWithError(
  isMatch: (request: RecordedRequest) => boolean,
  code: number,
  status: string,
) {
  const body = JSON.stringify({ error: { code, status, message: status } });
  network.interceptor = async (request, send) =>
    isMatch(request) ? new Response(body, { status: code }) : send();
}
