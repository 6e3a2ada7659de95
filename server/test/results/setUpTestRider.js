import { beforeEach } from 'vitest';
import { createTestMember, createTestStudio } from '../support/factories.js';
import { createTestResult, createTestResults } from '../support/resultFactories.js';
import { setUpTestServer } from '../support/testServer.js';

/** Starts the file's server, and gives each test a new `studio` in London, a `member` and the member's `client`. */
export function setUpTestRider() {
  const server = setUpTestServer();
  const rider = {
    server,
    createResult: (ride) => createTestResult({ member: rider.member, studio: rider.studio, ...ride }),
    createResults: (rides) => createTestResults(rider, rides),
    getBody: async (path) => (await rider.client.get(path).expect(200)).body,
    publishResults: (classId, results) =>
      server.createClient(rider.studio).put(`/studio/classes/${classId}/results`).send({ results }),
  };
  beforeEach(async () => {
    rider.studio = await createTestStudio();
    rider.member = await createTestMember({ studio: rider.studio });
    rider.client = server.createClient(rider.member);
  });
  return rider;
}
