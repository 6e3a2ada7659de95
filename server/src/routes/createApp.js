import express from 'express';
import { middleware as createValidator } from 'express-openapi-validator';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';
import { CONTRACT_PATH, contractFormats } from '../utils/contract.js';
import { createAccountRouters } from './accountRouters.js';
import { createBookingRouters } from './bookingRouters.js';
import { createHealthRouter } from './health.js';
import { createLiveRouters } from './liveRouters.js';
import { authenticateMember, authenticateStudio } from './middleware/authenticate.js';
import { createRequestThrottle } from './middleware/createRequestThrottle.js';
import { handleError } from './middleware/handleError.js';
import { normalizeInput, refuseInfiniteQueryValues } from './middleware/normalizeInput.js';
import { createResultRouters } from './resultRouters.js';

const MEMBER_PATHS = ['/auth/logout', '/me', '/studios', '/classes', '/bookings', '/results'];

function setCommonHeaders(request, response, next) {
  response.setHeader('X-Server-Time', new Date().toISOString());
  response.setHeader('Cache-Control', 'no-store');
  next();
}

// Headers and query strings carry tokens, and a photo's key grants access to it, so none of them is logged.
function serializeRequest({ method, originalUrl }) {
  return { method, path: originalUrl.split('?')[0].replace(/^\/photos\/.+/, '/photos/:id') };
}

function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      err: serializeError,
      req: serializeRequest,
      res: (response) => ({ status: response.statusCode }),
    },
  });
}

/** Returns an app that logs, authenticates and validates each request, and then passes it to `routers`. */
export function createAppWithRouters(dependencies, routers) {
  const { config, logger, extraMiddleware = [], validateResponses = false } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxies);
  app.set('etag', false);

  app.use(MEMBER_PATHS, createRequestThrottle());
  app.use(createRequestLogger(logger), helmet(), setCommonHeaders, ...extraMiddleware);
  app.use('/studio', authenticateStudio, express.json({ limit: '2mb' }));
  app.use(MEMBER_PATHS, authenticateMember);
  app.use('/me/photo', express.raw({ type: 'image/jpeg', limit: '5mb' }));
  app.use('/auth/reset', express.urlencoded({ limit: '10kb' }));
  app.use(express.json({ limit: '100kb' }), normalizeInput);
  // Before the validator, which refuses the HEAD requests that load balancers send.
  app.use(createHealthRouter());
  app.use(
    createValidator({
      apiSpec: CONTRACT_PATH,
      formats: contractFormats,
      fileUploader: false,
      validateSecurity: false,
      validateResponses,
    }),
    refuseInfiniteQueryValues,
  );
  app.use(routers, handleError);
  return app;
}

export function createApp(dependencies) {
  return createAppWithRouters(dependencies, [
    createLiveRouters(dependencies),
    createBookingRouters(dependencies),
    createResultRouters(dependencies),
    createAccountRouters(dependencies),
  ]);
}
