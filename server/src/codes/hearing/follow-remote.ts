import { isDeepStrictEqual } from 'node:util';
import { SECOND_MS, type Appliance, type UserAction } from '@hearthbeam/contract';
import { containsFrame, createLearnedFrame, HeardSignal } from '@hearthbeam/infrared';
import { selectAppliances, toAppliance } from '../../appliances/queries';
import type { CommandService } from '../../commands/types';
import type { ServerContext } from '../../context';
import type { HubIdentity } from '../../gateway/hub-connection';
import { addMilliseconds } from '../../runtime/clock';
import { joinReports, type Burst } from './bursts';
import { interpretSignal } from './interpret-signal';
import type { RecentSignals } from './recent-signals';

interface Press {
  signal: HeardSignal;
  /** One for each appliance that obeys the signal. */
  effects: { applianceId: string; action: UserAction }[];
}

function recognizePress(appliances: readonly Appliance[], reports: Burst['reports']): Press | null {
  const frame = createLearnedFrame(joinReports(reports));
  if (!frame) return null;
  const signal = new HeardSignal(frame.timings);
  const effects = appliances.flatMap(appliance => {
    const action = interpretSignal(appliance, signal);
    return action ? { applianceId: appliance.id, action } : [];
  });
  return effects.length > 0 ? { signal, effects } : null;
}

/** Returns the new presses in `burst` that `appliances` obey. A held key's repeats count once. */
function listPresses(appliances: readonly Appliance[], burst: Burst): Press[] {
  const reports = [...burst.handledReports, ...burst.reports];
  const presses: Press[] = [];
  let previous: Press | undefined;
  let startIndex = 0;
  for (const [index, report] of reports.entries()) {
    if (!containsFrame(report.us)) continue;
    // A press may span the reports since the last press.
    const press =
      (index > startIndex
        ? recognizePress(appliances, reports.slice(startIndex, index + 1))
        : null) ?? recognizePress(appliances, [report]);
    if (!press) continue;
    const isNew = index >= burst.handledReports.length;
    if (isNew && !isDeepStrictEqual(press.effects, previous?.effects)) presses.push(press);
    previous = press;
    startIndex = index + 1;
  }
  return presses;
}

/** Returns a function that applies a burst's presses to the one appliance that each of them fits. */
export function createRemoteFollower(
  { db, clock }: ServerContext,
  commands: CommandService,
  recentSignals: RecentSignals,
): (hub: HubIdentity, burst: Burst) => Promise<void> {
  /** The other hubs at which `signal` would fit an appliance too, or be captured for Learn. */
  async function listCompetingHubIds(
    { hubId, homeId }: HubIdentity,
    signal: HeardSignal,
  ): Promise<string[]> {
    const [appliances, captures] = await Promise.all([
      selectAppliances(db).where('homeId', '=', homeId).where('hubId', '<>', hubId).execute(),
      db
        .selectFrom('captures')
        .innerJoin('hubs', 'hubs.id', 'captures.hubId')
        .select('hubId')
        .where('homeId', '=', homeId)
        .where('hubId', '<>', hubId)
        .where('expiresAt', '>', addMilliseconds(clock.now(), -SECOND_MS))
        .execute(),
    ]);
    const fittingAppliances = appliances.filter(row => interpretSignal(toAppliance(row), signal));
    return [...new Set([...fittingAppliances, ...captures].map(row => row.hubId))];
  }

  async function followPress(hub: HubIdentity, { signal, effects }: Press): Promise<void> {
    const [effect, ...otherEffects] = effects;
    if (!effect || otherEffects.length > 0) return;
    const heardByHubIds = await listCompetingHubIds(hub, signal);
    const query = { homeId: hub.homeId, timings: signal.timings, heardByHubIds };
    if (await recentSignals.hasMatch(query)) return;
    await commands.recordHeardAction(effect.applianceId, effect.action);
  }

  return async (hub, burst) => {
    const rows = await selectAppliances(db).where('hubId', '=', hub.hubId).execute();
    for (const press of listPresses(rows.map(toAppliance), burst)) await followPress(hub, press);
  };
}
