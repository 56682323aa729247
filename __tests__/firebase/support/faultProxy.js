import {once} from 'node:events';
import http from 'node:http';
import {buffer as readBuffer} from 'node:stream/consumers';

import {HOST, PORTS} from '../../../dev/emulators/settings';

export const ANY_REQUEST = /./;
export const WRITE_REQUEST = /:commit/;
export const QUERY_REQUEST = /:runQuery/;
export const SIGN_IN_REQUEST = /:signInWithPassword/;

const findEmulatorPort = (url) => {
  if (/^\/(identitytoolkit|securetoken)/.test(url)) {
    return PORTS.auth;
  }
  return url.startsWith('/v1/') ? PORTS.firestore : PORTS.functions;
};

const forwardRequest = async ({url, method, headers}, body) => {
  const port = findEmulatorPort(url);
  const request = http.request({
    host: HOST,
    port,
    path: url,
    method,
    headers,
    agent: false,
  });
  const [response] = await once(request.end(body), 'response');
  return {status: response.statusCode, body: await readBuffer(response)};
};

const createDeferred = () => {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return {promise, resolve};
};

/** An HTTP proxy between one phone and the emulators that logs and disturbs requests. */
export const startFaultProxy = async () => {
  const requestUrls = [];
  // `handle(forward)` resolves to the reply, or to null to close the connection.
  let fault = null;

  const server = http.createServer(async (request, response) => {
    requestUrls.push(request.url);
    const body = await readBuffer(request).catch(() => null);
    const forward = () => forwardRequest(request, body);
    const reply =
      body &&
      (await (fault?.pattern.test(request.url)
        ? fault.handle(forward)
        : forward()));
    if (reply === null) {
      response.destroy();
    } else {
      response.writeHead(reply.status, {
        'Content-Type': 'application/json',
        Connection: 'close',
      });
      response.end(reply.body);
    }
  });
  await once(server.listen(0, HOST), 'listening');
  const {port} = server.address();

  /** Stalls the next matching request before or after the emulator handles it. */
  const stallOnce = (pattern, isHandledFirst) => {
    const [stalled, released, finished] = [0, 1, 2].map(createDeferred);
    const handle = async (forward) => {
      fault = null;
      const earlyReply = isHandledFirst ? await forward() : null;
      stalled.resolve();
      await released.promise;
      const reply = earlyReply ?? (await forward());
      finished.resolve();
      return reply;
    };
    fault = {pattern, handle};
    return {
      waitUntilStalled: () => stalled.promise,
      release: () => {
        released.resolve();
        return finished.promise;
      },
    };
  };

  return {
    ports: {auth: port, firestore: port, functions: port},
    requestUrls,
    countRequests: (pattern) =>
      requestUrls.filter((url) => pattern.test(url)).length,
    dropRequests: (pattern) => {
      fault = {pattern, handle: () => null};
    },
    dropReplies: (pattern) => {
      fault = {pattern, handle: (forward) => forward().then(() => null)};
    },
    replyWith: (pattern, status, json) => {
      fault = {pattern, handle: () => ({status, body: JSON.stringify(json)})};
    },
    stallRequest: (pattern) => stallOnce(pattern, false),
    stallReply: (pattern) => stallOnce(pattern, true),
    clearFault: () => {
      fault = null;
    },
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
};
