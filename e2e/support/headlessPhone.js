import { createRequire } from 'node:module';

// The app's package is not an ES module package, so Playwright compiles its files to CommonJS.
const requireFromApp = createRequire(new URL('../../package.json', import.meta.url));
const { createApiClient } = requireFromApp('./api/client.js');
const { createRideConnection } = requireFromApp('./live/rideConnection.js');
// Node 20 has no WebSocket client, and the server's packages include one.
const WebSocket = createRequire(new URL('../../server/package.json', import.meta.url))('ws');

function createMemoryStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

function rethrow(error) {
  throw error;
}

/**
 * The app's API client, socket and sample queue without the screens, on a clock that the test sets. Its storage
 * survives `restart`, and airplane mode drops its socket and fails every later connection.
 */
export function createHeadlessPhone({ apiUrl, member, classSession }) {
  const keyValueStorage = createMemoryStorage();
  const sockets = [];
  let timeMs = Date.now();
  let isOffline = false;
  let isConnected = false;

  class PhoneSocket extends WebSocket {
    constructor(...parameters) {
      super(...parameters);
      // The close event that follows an error is what the app handles.
      this.on('error', () => {});
      sockets.push(this);
      if (isOffline) this.terminate();
    }
  }

  const serverClock = { getTime: () => timeMs, synchronize: () => {} };
  const getToken = async () => member.token;
  const apiClient = createApiClient({
    apiUrl,
    fetch,
    serverClock,
    getToken,
    hasNetwork: () => !isOffline,
    crashReporter: { recordError: () => {} },
    onReachabilityChange: () => {},
  });

  function launch() {
    const newConnection = createRideConnection({
      services: { apiUrl, WebSocket: PhoneSocket, keyValueStorage },
      apiClient,
      serverClock,
      memberId: member.id,
      getToken,
      onMessage: () => {},
      onUpload: () => {},
      onConnectionChange: (nextIsConnected) => {
        isConnected = nextIsConnected;
      },
      onError: rethrow,
    });
    newConnection.joinClass(classSession);
    return newConnection;
  }

  let connection = launch();

  return {
    isConnected: () => isConnected,
    countStoredChunks: async () => (await keyValueStorage.getAllKeys()).length,
    recordHeartRate(hr, recordedAtMs) {
      timeMs = recordedAtMs;
      connection.recordHeartRate(hr);
    },
    uploadBacklog: () => connection.uploadBacklog(),
    setAirplaneMode(isEnabled) {
      isOffline = isEnabled;
      if (isEnabled) sockets.forEach((socket) => socket.terminate());
      else connection.reconnectNow();
    },
    async restart() {
      await connection.stop();
      connection = launch();
    },
    stop: () => connection.stop(),
  };
}
