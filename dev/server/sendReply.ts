import type { ServerResponse } from 'node:http';
import type { Fault } from './faults';
import type { Reply } from './replies';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'x-total-count',
};

export function sendReply(response: ServerResponse, reply: Reply): void {
  const { status, body, textType, headers } = reply;
  response.writeHead(status, {
    ...CORS_HEADERS,
    ...(body !== undefined && { 'content-type': textType ?? 'application/json' }),
    ...headers,
  });
  response.end(textType ? body : JSON.stringify(body));
}

export function sendPreflightReply(response: ServerResponse): void {
  const headers = {
    'access-control-allow-methods': 'GET, POST, PUT, PATCH, DELETE',
    'access-control-allow-headers': response.req.headers['access-control-request-headers'] ?? '*',
  };
  sendReply(response, { status: 204, headers });
}

function inferTextType(body: unknown): Reply['textType'] {
  if (typeof body !== 'string') return undefined;
  return body.startsWith('<') ? 'text/html' : 'text/plain';
}

/** `applyRequest` changes the server's state and returns the regular reply. */
export function sendFaultyReply(
  response: ServerResponse,
  fault: Fault,
  applyRequest: () => Reply,
): void {
  if (fault.kind === 'delay' || fault.kind === 'hold') {
    const reply = applyRequest();
    const sendComputedReply = (): void => sendReply(response, reply);
    if (fault.kind === 'hold') {
      fault.release.then(sendComputedReply, sendComputedReply);
    } else {
      const timer = setTimeout(sendComputedReply, fault.milliseconds);
      response.once('close', () => clearTimeout(timer));
    }
    return;
  }
  if (fault.afterApplying) applyRequest();
  if (fault.kind === 'drop') response.destroy();
  if (fault.kind === 'respond') {
    sendReply(response, { ...fault, textType: inferTextType(fault.body) });
  }
}
