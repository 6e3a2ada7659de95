import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that passes each parsed mail to `onMail`. */
export async function startMailSink(onMail, port = 0) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      simpleParser(stream)
        .then(onMail)
        .then(() => callback(), callback),
  });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function createFakePushSender(onPush) {
  return {
    sendPush: async (device, notification) => void onPush(device, notification),
    close: async () => {},
  };
}

/** The browser preview has another origin than the API. A phone needs none of this. */
export const previewMiddleware = [
  cors({ exposedHeaders: ['X-Server-Time', 'Retry-After', 'Content-Disposition'], maxAge: 3600 }),
];

/** Serves an exported browser preview on loopback for the rest of the process's life, and returns its URL. */
export async function startStaticServer(directory) {
  const httpServer = express().use(express.static(directory)).listen(0, '127.0.0.1').unref();
  await once(httpServer, 'listening');
  return `http://127.0.0.1:${httpServer.address().port}`;
}
