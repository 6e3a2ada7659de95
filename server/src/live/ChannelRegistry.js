import { findSessionIds } from '../services/samples/riderSessions.js';
import { ClassChannel } from './ClassChannel.js';
import { CLOSE_REASONS } from './closeReasons.js';

/** Holds a channel for each class that has sockets in this process, and routes database events to them. */
export class ChannelRegistry {
  /** Lets a handshake detect that a session may have ended while its token was being checked. */
  sessionEventCount = 0;
  #channels = new Map();
  #dependencies;

  constructor(dependencies) {
    this.#dependencies = dependencies;
  }

  /** Returns a function that removes the connection again. */
  addConnection(connection) {
    const { classId } = connection;
    const channel = this.#channels.get(classId) ?? new ClassChannel(classId, this.#dependencies);
    this.#channels.set(classId, channel);
    channel.addConnection(connection);
    return () => {
      channel.connections.delete(connection);
      if (channel.connections.size === 0 && this.#channels.get(classId) === channel) {
        this.#channels.delete(classId);
      }
    };
  }

  handleEvent({ type, classId, memberId, rideTuples }) {
    switch (type) {
      case 'samplesStored':
        return this.#channels.get(classId)?.handleSamplesStored(rideTuples);
      case 'classChanged':
        return this.#channels.get(classId)?.handleClassChanged();
      case 'memberChanged':
        return this.#channels.forEach((channel) => channel.handleMemberChanged(memberId));
      case 'sessionsEnded':
        this.sessionEventCount += 1;
        return this.closeEndedSessions(
          [...this.#channels.values()].flatMap((channel) => channel.findConnections(memberId)),
        );
    }
  }

  /** Closes those of one member's `connections` whose session no longer exists. Never rejects. */
  async closeEndedSessions(connections) {
    if (connections.length === 0) return;
    try {
      const sessionIds = await findSessionIds(connections[0].memberId);
      for (const connection of connections) {
        if (!sessionIds.includes(connection.sessionId)) connection.close(CLOSE_REASONS.invalidToken);
      }
    } catch (error) {
      this.#dependencies.logger.error({ err: error }, 'Checking the sessions of live sockets failed');
      for (const connection of connections) connection.close(CLOSE_REASONS.unavailable);
    }
  }

  checkTimeouts() {
    const now = performance.now();
    for (const channel of this.#channels.values()) {
      for (const connection of channel.connections) connection.checkTimeouts(now);
    }
  }

  /** Tells every client to reconnect, and discards the cached snapshots. */
  reset() {
    this.sessionEventCount += 1;
    for (const channel of this.#channels.values()) channel.closeConnections(CLOSE_REASONS.unavailable);
    this.#channels.clear();
  }
}
