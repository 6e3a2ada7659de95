import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { REGULAR_MEMBER, TEST_LOGINS } from '../seed/people.js';

const USAGE = `Usage: npm run simulator -- COMMAND
  pause [SECONDS]   Stop the feed, until "resume" or for SECONDS
  resume            Continue the feed
  finish            Finish the live class now
  cancel            Cancel the live class
  replay FILE [--at-once] [--member EMAIL]
                    Ride a CSV with the columns t, powerW, hr, cadenceRpm, speedKmh, distanceKm`;

function pauseFeed(simulator, secondsText) {
  const seconds = secondsText === undefined ? Infinity : Number(secondsText);
  if (!(seconds > 0)) throw new Error(`SECONDS must be a positive number, but is "${secondsText}"`);
  simulator.pauseFeed(seconds);
  return 'The feed is paused';
}

async function endLiveClasses(simulator, state) {
  const classNames = await simulator.endLiveClasses(state);
  if (classNames.length === 0) throw new Error('No class is live');
  return `${classNames.join(', ')}: ${state}`;
}

async function replayRide(simulator, filePath, options) {
  const { member } = TEST_LOGINS.find((login) => login.member.email === options.member.toLowerCase()) ?? {};
  if (!member) throw new Error(`--member must be a test login, but is "${options.member}"`);
  const csvText = await readFile(filePath, 'utf8');
  const result = await simulator.replayRide({ csvText, member, isAtOnce: options['at-once'] });
  if (!result) return `${member.email} is riding; open Live`;
  const { energy, avgPowerW, avgHr, maxHr, distanceKm, calories } = result;
  return JSON.stringify({ energy, avgPowerW, avgHr, maxHr, distanceKm, calories });
}

/** Runs a command line and returns its output. */
export async function runSimulatorCommand(simulator, { args, workingDirectory }) {
  const { positionals, values: options } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'at-once': { type: 'boolean' }, member: { type: 'string', default: REGULAR_MEMBER.email } },
  });
  const [commandName, argument] = positionals;
  if (commandName === 'pause') return pauseFeed(simulator, argument);
  if (commandName === 'finish') return endLiveClasses(simulator, 'finished');
  if (commandName === 'cancel') return endLiveClasses(simulator, 'cancelled');
  if (commandName === 'replay' && argument)
    return replayRide(simulator, path.resolve(workingDirectory, argument), options);
  if (commandName !== 'resume') throw new Error(USAGE);
  simulator.resumeFeed();
  return 'The feed is running';
}
