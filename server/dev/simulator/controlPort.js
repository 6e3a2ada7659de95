import { readEnvironment } from '../../src/config.js';

/** The loopback port on which the running simulator takes commands: the one after the API's. */
export function getControlPort() {
  return Number(readEnvironment().PORT || 4000) + 1;
}
