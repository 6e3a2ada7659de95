import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { getSchemaValidator } from '../../src/live/messageSchemas.js';

const WAIT_OPTIONS = { timeout: 10_000, interval: 5 };
const validateServerMessage = getSchemaValidator('ServerMessage');

export function waitUntil(callback) {
  return vi.waitUntil(callback, WAIT_OPTIONS);
}

/** Opens `/live` and records what arrives. The test fails if any message violates openapi.yaml. */
export async function openLiveSocket(server, { classId, token }, webSocketOptions) {
  const url = `${server.url.replace('http', 'ws')}/live?classId=${classId}`;
  const webSocket = new WebSocket(url, token ? ['bearer', token] : [], webSocketOptions);
  const messages = [];
  const unreadMessages = [];
  let closeCode;
  webSocket.on('message', (data) => {
    messages.push(JSON.parse(data));
    unreadMessages.push(messages.at(-1));
  });
  webSocket.on('close', (code) => (closeCode = code));
  onTestFinished(() => {
    webSocket.terminate();
    expect(messages.filter((message) => !validateServerMessage(message))).toEqual([]);
  });
  await once(webSocket, 'open');

  return {
    webSocket,
    messages,
    send: (message) => webSocket.send(JSON.stringify(message)),
    waitForClose: () => waitUntil(() => closeCode),
    /** Resolves with the oldest message of `type` that no earlier call has returned. */
    async readMessage(type) {
      const message = await waitUntil(() => unreadMessages.find((candidate) => candidate.type === type));
      unreadMessages.splice(unreadMessages.indexOf(message), 1);
      return message;
    },
  };
}
