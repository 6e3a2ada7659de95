import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import express from 'express';
import { runSimulatorCommand } from './commands.js';
import { getControlPort } from './controlPort.js';
import { Simulator } from './Simulator.js';

const TICK_INTERVAL_MS = 1000;

function printLine(text) {
  console.log(`[simulator] ${text}`);
}

/** Runs the simulator, and its command endpoint for cli.js, until the process receives SIGINT or SIGTERM. */
export async function startSimulator(apiUrl) {
  const simulator = new Simulator({ apiUrl, printLine });
  let isRunning = true;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (isRunning = false));

  let lastOperation = Promise.resolve();
  function runExclusively(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function runTicks() {
    while (isRunning) {
      await runExclusively(() => simulator.runTick()).catch((error) => isRunning && printLine(error.message));
      await setTimeout(TICK_INTERVAL_MS - (Date.now() % TICK_INTERVAL_MS));
    }
  }

  const controlApp = express().post('/', express.json(), (request, response) =>
    runExclusively(() => runSimulatorCommand(simulator, request.body)).then(
      (output) => response.send(output),
      (error) => response.status(400).send(error.message),
    ),
  );
  await once(controlApp.listen(getControlPort(), '127.0.0.1'), 'listening');
  runTicks();
}
