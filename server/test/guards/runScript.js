import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Starts a script of the server, which is killed when the test ends. `output` grows as the script writes. */
export function startScript(commandLine, environment) {
  const childProcess = spawn(process.execPath, commandLine, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  onTestFinished(() => childProcess.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  childProcess.stdout.on('data', (chunk) => (output.stdout += chunk));
  childProcess.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitPromise = once(childProcess, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { childProcess, output, exitPromise };
}

/** Resolves to `{ exitCode, stdout, stderr }`. */
export function runScript(commandLine, environment) {
  return startScript(commandLine, environment).exitPromise;
}
