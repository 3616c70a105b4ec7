import type { Appliance, Hub } from '@hearthbeam/contract';
import { formatList } from '../format-text';

/** The confirmation's text. Without `destination`, every appliance to be deleted is named. */
export function describeHubRemoval(
  hub: Hub,
  appliances: readonly Appliance[],
  destination: Hub | undefined,
): string {
  const hubOutcome =
    hub.status === 'online'
      ? 'The hub will be reset, ready to be added again.'
      : 'To add the hub again later, hold its button for 3 seconds.';
  if (appliances.length === 0) return hubOutcome;

  const names = appliances.map(appliance => appliance.name);
  const pronoun = names.length === 1 ? 'its' : 'their';
  const applianceOutcome = destination
    ? `${formatList(names)} will move to ${destination.name} and keep ${pronoun} learned keys, shares, scenes and schedules.`
    : `${formatList(names, names.length)} will be deleted too, with ${pronoun} learned keys, and taken out of scenes, schedules and shares. This can't be undone.`;
  return `${applianceOutcome}\n\n${hubOutcome}`;
}
