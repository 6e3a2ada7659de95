import { runCommand } from '../../src/utils/runCommand.js';
import { getControlPort } from './controlPort.js';

await runCommand(async () => {
  const response = await fetch(`http://127.0.0.1:${getControlPort()}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    // npm sets INIT_CWD to the directory in which the command was typed.
    body: JSON.stringify({
      args: process.argv.slice(2),
      workingDirectory: process.env.INIT_CWD ?? process.cwd(),
    }),
  }).catch(() => {
    throw new Error(`No simulator listens on port ${getControlPort()}. Start it with "npm run dev".`);
  });
  const output = await response.text();
  if (!response.ok) throw new Error(output);
  console.log(output);
});
