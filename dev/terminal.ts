import { describeState } from './bench/describe-state';
import type { Stack } from './stack';
import { TEST_LOGINS } from './test-logins';

export function printWelcome({ appUrl, apiUrl }: Stack): void {
  console.log(`
Hearthbeam is running at ${appUrl} (API: ${apiUrl}). Ctrl-C stops it.

  Sign in as ${TEST_LOGINS.owner} for a furnished home, as ${TEST_LOGINS.member} for
  what is shared from it, or with any other address for an empty one.
  Sign-in codes are printed here. A wide window also shows the test bench.
`);
}

/** Prints what a narrow window hides: mail, and what the appliances do with each frame. */
export function printActivity({ mailbox, bench }: Stack): void {
  mailbox.on('message', ({ to, code, subject }) => {
    console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail for ${to}: ${subject}`);
  });

  const frameCounts = new Map(bench.hubs.map(hub => [hub.serial, hub.frameCount]));
  bench.on('snapshot', ({ hubs }) => {
    for (const { serial, name, frameCount, appliances, lastReceivers } of hubs) {
      if (frameCount === (frameCounts.get(serial) ?? 0)) continue;
      frameCounts.set(serial, frameCount);
      const effects = appliances
        .filter(appliance => lastReceivers.includes(appliance.name))
        .map(appliance => `${appliance.name}: ${describeState(appliance).join(' · ')}`);
      console.log(`${name} → ${effects.join('; ') || 'no appliance responded'}`);
    }
  });
}
