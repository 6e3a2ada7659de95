import { subDays } from 'date-fns';
import { createScriptedRide } from '../../server/dev/simulator/scriptedRide.js';
import { createTestResult } from '../../server/test/support/resultFactories.js';

export async function openHistory(openApp, member, contextOptions) {
  const page = await openApp({ member, ...contextOptions });
  await page.getByRole('tab', { name: 'History' }).click();
  return page;
}

export function getRideCard(page, className) {
  return page.getByRole('button', { name: new RegExp(`^${className}.*, .* min · `) });
}

/** Creates the result of a 45-minute class that follows the simulator's script. `mapSample` edits each sample. */
export function createScriptedResult({
  daysAgo = 1,
  thresholdPowerW = 200,
  mapSample = (sample) => sample,
  ...options
}) {
  const classSession = { id: String(daysAgo), classType: 'Climb', durationMin: 45 };
  const samples = createScriptedRide(classSession, { memberId: 'rider', thresholdPowerW }).map(mapSample);
  return createTestResult({
    ...options,
    date: subDays(new Date(), daysAgo),
    samples: samples.filter(Boolean),
  });
}
