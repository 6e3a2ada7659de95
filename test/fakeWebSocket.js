/** Returns a `WebSocket` class whose instances the test drives from the server's side, and the list of them. */
export function createFakeWebSocket() {
  const sockets = [];

  class FakeWebSocket {
    sentMessages = [];
    isClosed = false;

    constructor(url, protocols) {
      Object.assign(this, { url, protocols });
      sockets.push(this);
    }

    send(text) {
      this.sentMessages.push(JSON.parse(text));
    }

    close() {
      this.isClosed = true;
    }

    receiveOpen() {
      this.isClosed = false;
      this.onopen();
    }

    receiveMessage(message) {
      this.onmessage({ data: JSON.stringify(message) });
    }

    receiveClose(code) {
      this.isClosed = true;
      this.onclose({ code });
    }
  }

  return { WebSocket: FakeWebSocket, sockets };
}
