import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { encodeTextFrames } from '../../src/live/encodeTextFrames.js';

it('encodes frames that a client reads back, at each length boundary and with multi-byte characters', async () => {
  const texts = [...[0, 125, 126, 65_535, 65_536].map((length) => 'a'.repeat(length)), 'Zoë 🚴'.repeat(15)];
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (webSocket, request) => request.socket.end(encodeTextFrames(texts)));
  onTestFinished(() => server.close());
  await once(server, 'listening');

  const receivedTexts = [];
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  client.on('message', (data) => receivedTexts.push(data.toString()));
  await once(client, 'close');

  expect(receivedTexts).toEqual(texts);
});
