import { ApiError } from '../../src/shared/services/ApiError';
import { createApiHandlers } from './apiHandlers';
import { createEmitter } from './deviceStandIns';

/**
 * The `Api` over an in-memory `server`. Each `...Next` method injects a fault into the next call of
 * the named `Api` method, and repeated faults apply to consecutive calls.
 */
export function createApiStandIn(server, clock, connectivity) {
  const unauthorized = createEmitter();
  const customHandlers = new Map();
  const faults = [];
  const calls = [];
  let accessToken = null;
  let intercept = (_, getResponse) => getResponse();

  function takeFault(method) {
    const index = faults.findIndex(fault => fault.method === method);
    return index === -1 ? undefined : faults.splice(index, 1)[0];
  }

  async function handleCall(method, args) {
    calls.push({ method, args });
    if (!connectivity.isOnline()) {
      throw new ApiError('unreachable');
    }
    const requestToken = accessToken;
    const handler =
      customHandlers.get(method) ?? createApiHandlers(server, clock, requestToken)[method];
    const getResponse = () => handler(...args);
    const fault = takeFault(method);
    try {
      return await (fault ? fault.apply(getResponse) : intercept(method, getResponse));
    } catch (error) {
      if (error.kind === 'unauthorized' && requestToken && requestToken === accessToken) {
        unauthorized.emit();
      }
      throw error;
    }
  }

  const methods = Object.keys(createApiHandlers(server, clock, null)).map(method => [
    method,
    (...args) => handleCall(method, args),
  ]);

  return {
    ...Object.fromEntries(methods),
    setAccessToken(token) {
      accessToken = token;
    },
    subscribeUnauthorized: unauthorized.subscribe,

    /** The argument list of each call of `method`. */
    getCalls: method => calls.filter(call => call.method === method).map(call => call.args),
    /** Replaces the fixed response of `method` for all later calls. */
    setHandler(method, handler) {
      customHandlers.set(method, handler);
    },
    /** Routes every call through `interceptor(method, getResponse)`. */
    setInterceptor(interceptor) {
      intercept = interceptor;
    },
    /** `response` is the error body of a refusal: `{ code, message, fieldErrors, duplicateOf }`. */
    failNext(method, kind, response?) {
      faults.push({ method, apply: () => Promise.reject(new ApiError(kind, response)) });
    },
    /** The server handles the request, but the app sees a timeout. */
    loseNextResponse(method) {
      faults.push({
        method,
        apply(getResponse) {
          getResponse();
          throw new ApiError('timeout');
        },
      });
    },
    /** The request stays pending until the returned function is called. */
    delayNext(method) {
      let releaseRequest;
      const released = new Promise(resolve => {
        releaseRequest = resolve;
      });
      faults.push({ method, apply: getResponse => released.then(getResponse) });
      return () => releaseRequest();
    },
  };
}
