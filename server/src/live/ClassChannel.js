import { findLiveRides, mergeRideTuples, rankRiders } from '../services/samples/liveRides.js';
import { findRoster } from '../services/samples/roster.js';
import { createBatcher } from '../utils/createBatcher.js';
import { createInitialMessages, prepareUpdateMessages } from './classMessages.js';
import { CLOSE_REASONS } from './closeReasons.js';

const MAX_SOCKETS_PER_MEMBER = 5;

/** This process's sockets in one class, and the cached snapshot of the class that they share. */
export class ClassChannel {
  connections = new Set();
  #classId;
  #publicUrl;
  #logger;
  #snapshot = null;
  #isLoadingRoster = false;
  // The connections that wait for a roster which includes their check-in.
  #joiningConnections = new Set();
  #refreshBatcher = createBatcher((requests) => this.#refresh(requests));

  constructor(classId, { config, logger }) {
    this.#classId = classId;
    this.#publicUrl = config.publicUrl;
    this.#logger = logger;
  }

  addConnection(connection) {
    this.connections.add(connection);
    const surplusConnections = this.findConnections(connection.memberId).slice(0, -MAX_SOCKETS_PER_MEMBER);
    for (const surplusConnection of surplusConnections) {
      surplusConnection.close(CLOSE_REASONS.socketLimitExceeded);
    }

    if (this.#snapshot?.roster.riders.has(connection.memberId)) return this.#sendInitialMessages(connection);
    this.#joiningConnections.add(connection);
    this.#refreshBatcher.add({ isRosterStale: true, joiningConnection: connection });
  }

  /** Returns the member's open connections, oldest first. */
  findConnections(memberId) {
    return [...this.connections].filter(
      (connection) => connection.memberId === memberId && connection.isOpen,
    );
  }

  handleSamplesStored(rideTuples) {
    this.#refreshBatcher.add({ rideTuples });
  }

  handleClassChanged() {
    this.#refreshBatcher.add({ isRosterStale: true });
  }

  handleMemberChanged(memberId) {
    // A roster that is still loading may add this member with the settings from before the change.
    if (this.#isLoadingRoster || this.#snapshot?.roster.riders.has(memberId)) this.handleClassChanged();
  }

  closeConnections(reason) {
    for (const connection of this.connections) connection.close(reason);
  }

  #sendInitialMessages(connection) {
    if (!this.#snapshot.roster.riders.has(connection.memberId)) {
      return connection.close(CLOSE_REASONS.notCheckedIn);
    }
    connection.send(createInitialMessages(this.#snapshot, connection.memberId, this.#publicUrl));
  }

  #broadcastChanges(previousSnapshot) {
    const createUpdateMessages = prepareUpdateMessages(previousSnapshot, this.#snapshot, this.#publicUrl);
    for (const connection of this.connections) {
      if (this.#joiningConnections.has(connection)) continue;
      const messages = createUpdateMessages(connection.memberId);
      if (messages.length > 0) connection.send(messages);
      if (!this.#snapshot.roster.riders.has(connection.memberId))
        connection.close(CLOSE_REASONS.notCheckedIn);
    }
  }

  async #loadSnapshot(requests) {
    const classId = this.#classId;
    const cached = this.#snapshot;
    const rideTuples = requests.flatMap((request) => request.rideTuples ?? []);
    this.#isLoadingRoster = !cached || requests.some((request) => request.isRosterStale);
    const [roster, knownRides] = await Promise.all([
      this.#isLoadingRoster ? findRoster(classId) : cached.roster,
      cached ? cached.rides : findLiveRides(classId),
    ]);
    const rides = rideTuples.length > 0 ? mergeRideTuples(knownRides, rideTuples) : knownRides;
    return { classId, roster, rides, rankedRiders: rankRiders(roster, rides) };
  }

  /** Serves every request that arrived since the previous refresh began, with one write per socket. */
  async #refresh(requests) {
    const joiningConnections = requests.flatMap((request) => request.joiningConnection ?? []);
    const previousSnapshot = this.#snapshot;
    try {
      this.#snapshot = await this.#loadSnapshot(requests);
      if (previousSnapshot) this.#broadcastChanges(previousSnapshot);
      for (const connection of joiningConnections) this.#sendInitialMessages(connection);
    } catch (error) {
      // The snapshot has missed a change, possibly of privacy settings, so no socket may rely on it.
      this.#logger.error({ err: error, classId: this.#classId }, 'Refreshing a live class failed');
      this.#snapshot = null;
      this.closeConnections(CLOSE_REASONS.unavailable);
    }
    this.#isLoadingRoster = false;
    for (const connection of joiningConnections) this.#joiningConnections.delete(connection);
  }
}
