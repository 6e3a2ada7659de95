const MAX_BATCH_SIZE = 5000;

/** Sends the precomputed rides of one live class, each sample once its second has come. */
export class ClassFeed {
  #studioClient;
  #classId;
  #unsentSamplesByMemberId = new Map();

  constructor(studioClient, classId) {
    this.#studioClient = studioClient;
    this.#classId = classId;
  }

  hasRide(memberId) {
    return this.#unsentSamplesByMemberId.has(memberId);
  }

  /** @param samples Ascending by `t`. */
  addRide(memberId, samples) {
    this.#unsentSamplesByMemberId.set(memberId, samples);
  }

  async sendSamplesUntil(elapsedSeconds) {
    const dueSamples = [...this.#unsentSamplesByMemberId.values()].flatMap((samples) =>
      samples.filter(({ t }) => t <= elapsedSeconds),
    );
    for (let index = 0; index < dueSamples.length; index += MAX_BATCH_SIZE) {
      await this.#studioClient.sendSamples(this.#classId, dueSamples.slice(index, index + MAX_BATCH_SIZE));
    }
    for (const [memberId, samples] of this.#unsentSamplesByMemberId) {
      this.addRide(
        memberId,
        samples.filter(({ t }) => t > elapsedSeconds),
      );
    }
  }
}
