import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { contract } from '../../src/utils/contract.js';
import { createTestMember, createTestStudio } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { generateVariants, stringifyJson } from './inputVariants.js';
import { REQUEST_BUILDERS } from './operationFixtures.js';

const PUBLIC_OPERATION_IDS = [
  'getHealth',
  'register',
  'login',
  'requestPasswordReset',
  'getPasswordResetPage',
  'resetPassword',
  'getPhoto',
];
// What these name is open to every member of its studio.
const SCHEDULE_OPERATION_IDS = ['listClasses', 'getClass', 'bookClass'];
const MALFORMED_IDS = ['1', 'null', '%00', '%ff', "'%20OR%201=1", `${randomUUID()}0`];
const MALFORMED_JSON = ['{', '{"a":}', '', 'null', '[]', '"text"'];

const operations = Object.entries(contract.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem)
    .filter(([method]) => method !== 'parameters')
    .map(([method, { operationId, security = contract.security, requestBody, parameters }]) => ({
      operationId,
      method,
      path,
      scheme: Object.keys(security[0] ?? {})[0],
      contentType: requestBody && Object.keys(requestBody.content)[0],
      hasId: path.includes('{id}'),
      hasQuery: parameters !== undefined,
    })),
);

const server = setUpTestServer();

async function createOwners() {
  const studio = await createTestStudio({ hasNumberedBikes: true });
  return { studio, member: await createTestMember({ studio }) };
}

function selectCaller({ scheme }, { studio, member }) {
  return { memberToken: member, studioApiKey: studio }[scheme];
}

/** Creates the records of a valid request. `sendRequest(overrides)` resolves to the status of the response. */
async function prepareRequest(operation) {
  const { operationId, method, path, contentType } = operation;
  const owners = await createOwners();
  const input = {
    caller: selectCaller(operation, owners),
    ...(await REQUEST_BUILDERS[operationId]?.(owners)),
  };

  async function sendRequest(overrides) {
    const { caller, id, query = {}, body, rawBody } = { ...input, ...overrides };
    const request = server.createClient(caller)[method](path.replace('{id}', id)).query(query);
    if (contentType)
      request.type(contentType).send(rawBody ?? (contentType.endsWith('json') ? stringifyJson(body) : body));
    return (await request).status;
  }
  return { ...owners, input, sendRequest };
}

async function listServerErrors(operation, inputName) {
  const { input, sendRequest } = await prepareRequest(operation);
  const failedDescriptions = [];
  for (const [description, variant] of generateVariants(input[inputName])) {
    if ((await sendRequest({ [inputName]: variant })) >= 500) failedDescriptions.push(description);
  }
  return failedDescriptions;
}

it('opens only the listed operations to callers without a credential', () => {
  const publicOperations = operations.filter(({ scheme }) => !scheme);

  expect(publicOperations.map(({ operationId }) => operationId)).toEqual(PUBLIC_OPERATION_IDS);
});

describe.each(operations)('$operationId', (operation) => {
  const { operationId, scheme, contentType, hasId, hasQuery } = operation;
  const isSchedule = SCHEDULE_OPERATION_IDS.includes(operationId);

  it('accepts a valid request', async () => {
    const { sendRequest } = await prepareRequest(operation);

    expect([200, 201, 204]).toContain(await sendRequest());
  });

  if (scheme) {
    it('answers 401 to a missing or unknown credential, and to one of the other API', async () => {
      const { studio, member, sendRequest } = await prepareRequest(operation);
      const callers = [null, { token: 'unknown' }, scheme === 'memberToken' ? studio : member];

      expect(await Promise.all(callers.map((caller) => sendRequest({ caller })))).toEqual([401, 401, 401]);
    });
  }

  if (scheme && (hasId || isSchedule)) {
    it('answers 404 to a caller from another studio', async () => {
      const { sendRequest } = await prepareRequest(operation);

      expect(await sendRequest({ caller: selectCaller(operation, await createOwners()) })).toBe(404);
    });
  }

  if (scheme === 'memberToken' && hasId && !isSchedule) {
    it('answers 404 to another member of the same studio', async () => {
      const { studio, sendRequest } = await prepareRequest(operation);

      expect(await sendRequest({ caller: await createTestMember({ studio }) })).toBe(404);
    });
  }

  if (hasId) {
    it('answers 400 to a malformed id', async () => {
      const { sendRequest } = await prepareRequest(operation);

      const statuses = await Promise.all(MALFORMED_IDS.map((id) => sendRequest({ id })));

      expect(statuses).toEqual(MALFORMED_IDS.map(() => 400));
    });

    it('accepts an upper-case id', async () => {
      const { input, sendRequest } = await prepareRequest(operation);

      expect([200, 204]).toContain(await sendRequest({ id: input.id.toUpperCase() }));
    });
  }

  if (contentType) {
    it('never answers 500 to a malformed body', async () => {
      const { sendRequest } = await prepareRequest(operation);

      const statuses = await Promise.all(MALFORMED_JSON.map((rawBody) => sendRequest({ rawBody })));

      expect(Math.max(...statuses)).toBeLessThan(500);
    });
  }

  if (contentType?.startsWith('application/')) {
    it('never answers 500 to an invalid body field', async () => {
      expect(await listServerErrors(operation, 'body')).toEqual([]);
    });
  }

  if (hasQuery) {
    it('never answers 500 to an invalid query parameter', async () => {
      expect(await listServerErrors(operation, 'query')).toEqual([]);
    });
  }
});
