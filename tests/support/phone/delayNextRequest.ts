import type { RecordedRequest } from '../../../dev/fakes/FakeNetwork';
import { network } from './network';

/** Resolves, once a matching request has started, to a function that sends it to the server. */
export function delayNextRequest(isMatch: (request: RecordedRequest) => boolean) {
  return new Promise<() => void>((resolveSender) => {
    network.interceptor = (request, send) => {
      if (!isMatch(request)) return send();
      network.interceptor = null;
      return new Promise((resolveReply) => resolveSender(() => resolveReply(send())));
    };
  });
}
