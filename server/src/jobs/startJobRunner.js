import { run } from 'graphile-worker';
import { createRunnerOptions } from './runnerOptions.js';

export function startJobRunner(dependencies) {
  return run(createRunnerOptions(dependencies));
}
