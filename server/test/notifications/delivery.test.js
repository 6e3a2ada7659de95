import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { Session } from '../../src/models/index.js';
import { createSession } from '../../src/services/accounts/authentication.js';
import { runWithMemberLock } from '../../src/services/accounts/memberLocks.js';
import { createScenario } from '../support/bookingScenario.js';
import { runDueJobs } from '../support/jobs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function registerDevice(client, device) {
  return client.put('/me/device').send(device).expect(204);
}

async function createMemberWithDevice() {
  const scenario = await createScenario(server);
  const [member] = await scenario.addBookedMembers(1);
  const device = { platform: 'ios', token: randomUUID() };
  await registerDevice(member.client, device);
  const sendPush = vi.fn().mockResolvedValue('sent');
  // Jobs that earlier tests left behind must not reach this test's mock.
  const pushSender = {
    sendPush: (...args) => args[1].classId === scenario.classSession.id && sendPush(...args),
  };
  return { ...scenario, member, device, sendPush, runJobs: () => runDueJobs({ ...server, pushSender }) };
}

it("pushes the inbox entry to the member's device", async () => {
  const { member, device, setState, sendPush, runJobs } = await createMemberWithDevice();
  await setState('cancelled');

  await runJobs();

  const [{ id, title, body, classId }] = await member.getInbox();
  expect(sendPush.mock.calls).toEqual([[device, { id, title, body, classId }]]);
});

it('retries only the device that failed, without a second inbox entry', async () => {
  const { member, setState, setClockFromStart, sendPush, runJobs } = await createMemberWithDevice();
  const secondClient = server.createClient({ token: await createSession(member.member) });
  await registerDevice(secondClient, { platform: 'android', token: randomUUID() });
  sendPush.mockRejectedValueOnce(new Error('Connection refused'));
  await setState('cancelled');
  await runJobs();

  setClockFromStart(-170);
  await runJobs();

  expect(sendPush).toHaveBeenCalledTimes(3);
  expect(sendPush.mock.calls[2]).toEqual(sendPush.mock.calls[0]);
  expect(await member.getInbox()).toHaveLength(1);
});

it('retries a reminder while its booking stands', async () => {
  const { setClockFromStart, sendPush, runJobs } = await createMemberWithDevice();
  sendPush.mockRejectedValueOnce(new Error('Connection refused'));
  setClockFromStart(-60);
  await runJobs();

  setClockFromStart(-50);
  await runJobs();

  expect(sendPush).toHaveBeenCalledTimes(2);
});

it('does not retry a reminder after its booking is cancelled', async () => {
  const { member, setClockFromStart, sendPush, runJobs } = await createMemberWithDevice();
  sendPush.mockRejectedValueOnce(new Error('Connection refused'));
  setClockFromStart(-60);
  await runJobs();
  await member.cancel();

  setClockFromStart(-50);
  await runJobs();

  expect(sendPush).toHaveBeenCalledTimes(1);
});

it('deletes a token that the push service reports as unregistered', async () => {
  const { device, setState, sendPush, runJobs } = await createMemberWithDevice();
  sendPush.mockResolvedValue('unregistered');
  await setState('cancelled');

  await runJobs();

  expect(await Session.count({ where: { deviceToken: device.token } })).toBe(0);
});

it('sends nothing once the device is unregistered', async () => {
  const { member, setState, sendPush, runJobs } = await createMemberWithDevice();
  await setState('cancelled');
  await member.client.delete('/me/device').expect(204);

  await runJobs();

  expect(sendPush).not.toHaveBeenCalled();
});

it('moves a token to the newest session that registers it', async () => {
  const { device, addMember } = await createMemberWithDevice();
  const { member: newOwner, client } = await addMember();

  await registerDevice(client, device);

  expect(await Session.findAll({ where: { deviceToken: device.token } })).toMatchObject([
    { memberId: newOwner.id },
  ]);
});

it('accepts simultaneous registrations of one token', async () => {
  const members = await (await createScenario(server)).addMembers(5);
  const device = { platform: 'android', token: randomUUID() };

  await Promise.all(members.map(({ client }) => registerDevice(client, device)));

  expect(await Session.count({ where: { deviceToken: device.token } })).toBe(1);
});

it("registers a token again without waiting for the member's lock", async () => {
  const { member, device } = await createMemberWithDevice();

  const response = await runWithMemberLock(member.member.id, () =>
    member.client.put('/me/device').send(device).timeout(3000),
  );

  expect(response.status).toBe(204);
});
