/**
 * Returns `setAirplaneMode(isEnabled)` for a phone. Unlike the browser's offline mode, it cuts off only the API, so that
 * a reload still loads the bundle as a cold start does, and it also drops open sockets. Call it before a socket opens.
 */
export async function installAirplaneMode(page, { apiUrl }) {
  const context = page.context();
  const openSockets = new Set();
  let isEnabled = false;

  await context.route(`${apiUrl}/**`, (route) =>
    isEnabled ? route.abort('internetdisconnected') : route.fallback(),
  );
  await context.routeWebSocket(`${apiUrl.replace('http', 'ws')}/**`, (socket) => {
    if (isEnabled) return socket.close({ code: 1006 });
    socket.connectToServer();
    openSockets.add(socket);
  });
  const updateNetworkFake = () =>
    page.evaluate((isOnline) => globalThis.pedalumeServices.network.setOnline(isOnline), !isEnabled);
  page.on('load', () => updateNetworkFake().catch(() => {}));
  // A socket route applies from the next navigation.
  await page.reload();

  return async function setAirplaneMode(nextIsEnabled) {
    isEnabled = nextIsEnabled;
    if (isEnabled) await Promise.all([...openSockets].map((socket) => socket.close({ code: 1006 })));
    openSockets.clear();
    await updateNetworkFake();
  };
}
