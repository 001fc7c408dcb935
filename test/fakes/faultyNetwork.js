import { once } from 'node:events';
import http from 'node:http';

import { waitForever } from '../../dev/fakes/faults.js';

/**
 * @typedef {{ name: string, url: string, init: RequestInit }} Request `name` is like "POST /media"
 * @typedef {{ status: number, headers: Headers, bytes: Buffer }} Reply
 * @typedef {(request: Request, forward: (request: Request) => Promise<Reply>) => Promise<Reply>} Fault
 */

const createReply = (status, text) => ({
  status,
  headers: new Headers(),
  bytes: Buffer.from(text),
});

/** @type {Fault} */
export async function dropRequest() {
  throw new TypeError('Network request failed');
}

/** @type {Fault} */
export async function dropResponse(request, forward) {
  await forward(request);
  return dropRequest();
}

/** @type {Fault} */
export const neverRespond = waitForever;

/** @type {Fault} */
export async function respondWithServerError() {
  return createReply(500, JSON.stringify({ code: 'internal_error', message: 'Server error' }));
}

/** Returns the fault of a proxy or a captive portal, which answers with a page of its own. */
export function createPageFault(status) {
  return async () => createReply(status, '<html><body>Accept the terms to continue</body></html>');
}

/**
 * Returns a fault that pauses one request until `release`.
 * @param {'request' | 'response'} stage whether it pauses before the server has it, or after
 */
export function createDelayFault(stage) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  async function fault(request, forward) {
    const reply = stage === 'response' ? await forward(request) : null;
    await released;
    return reply ?? forward(request);
  }
  return { fault, release };
}

/** Returns a fault that reports the server's time as `offsetMs` later in the install list. */
export function createServerTimeFault(offsetMs) {
  return async (request, forward) => {
    const reply = await forward(request);
    const serverTime = new Date(Date.now() + offsetMs).toISOString();
    reply.headers.set('Server-Time', serverTime);
    if (reply.status !== 200) return reply;
    const body = { ...JSON.parse(reply.bytes), serverTime };
    return { ...reply, bytes: Buffer.from(JSON.stringify(body)) };
  };
}

async function encodeForm(form) {
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  return { body, headers: Object.fromEntries(encoded.headers) };
}

/** Uses `node:http`, which costs a fraction of the CPU time of `fetch`. */
async function sendToServer({ url, init }) {
  const { body, headers } = init.body instanceof FormData ? await encodeForm(init.body) : init;
  const options = { method: init.method, headers: { ...init.headers, ...headers } };
  const [response] = await once(http.request(url, options).end(body), 'response');
  const bytes = Buffer.concat(await response.toArray());
  return { status: response.statusCode, headers: new Headers(response.headers), bytes };
}

/** Creates the link between a phone and the real server. A rule replaces a request's outcome. */
export function createFaultyNetwork() {
  const activeForwards = new Set();
  const rules = new Set();

  /** Sends a request to the server. Aborting it on the phone does not stop it from arriving. */
  function forward(request) {
    const reply = sendToServer(request).finally(() => activeForwards.delete(reply));
    activeForwards.add(reply);
    return reply;
  }

  function takeFault(request) {
    const rule = [...rules].find(({ matches }) => matches(request));
    if (rule && --rule.remainingCount === 0) rules.delete(rule);
    return rule?.fault ?? forward;
  }

  const network = {
    forward,
    /** The name of every request that the phone has sent. */
    requestNames: [],

    /**
     * Applies `fault` to the next `count` matching requests. Returns a function that removes it.
     * @param {RegExp | ((request: Request) => boolean)} matcher a pattern tests the request's name
     * @param {Fault} fault
     */
    addRule(matcher, fault, count = Infinity) {
      const matches = matcher.test ? ({ name }) => matcher.test(name) : matcher;
      const rule = { matches, fault, remainingCount: count };
      rules.add(rule);
      return () => rules.delete(rule);
    },

    async fetch(url, { signal, ...init }) {
      const request = { name: `${init.method ?? 'GET'} ${new URL(url).pathname}`, url, init };
      network.requestNames.push(request.name);
      const aborted = new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
      });
      const reply = await Promise.race([takeFault(request)(request, forward), aborted]);
      const { status, headers, bytes } = reply;
      const ok = status >= 200 && status < 300;
      return {
        status,
        ok,
        headers,
        text: async () => bytes.toString(),
        arrayBuffer: async () => bytes,
      };
    },

    /** Resolves when the server has answered all it was sent, and the phone has sent no more. */
    async waitUntilIdle() {
      do {
        await Promise.allSettled([...activeForwards]);
        await new Promise(setImmediate);
      } while (activeForwards.size > 0);
    },
  };
  return network;
}

/** Returns an axios adapter that sends through `fetch`. */
export function createHttpAdapter(fetch) {
  return async ({ baseURL, url, method, headers, data, signal }) => {
    const init = { method: method.toUpperCase(), headers: headers.toJSON(), body: data, signal };
    const response = await fetch(baseURL + url, init);
    return {
      status: response.status,
      data: await response.text(),
      headers: Object.fromEntries(response.headers),
    };
  };
}
