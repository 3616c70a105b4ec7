import type { HubHeard } from '@hearthbeam/contract';
import { createLearnedFrame, formatIrCode } from '@hearthbeam/infrared';
import type { CommandService } from '../../commands/types';
import type { ServerContext } from '../../context';
import type { HubGateway } from '../../gateway/gateway';
import type { HubIdentity } from '../../gateway/hub-connection';
import { finishListening, isHubListening } from '../captures';
import { joinReports, type Burst } from './bursts';
import { createRemoteFollower } from './follow-remote';
import { createRecentSignals } from './recent-signals';
import { ReportBatcher } from './report-batcher';

/**
 * Routes what this replica's hubs hear: to the hub's open capture if it has one, and otherwise to
 * following the original remote. Returns the function that stops it.
 */
export function startHearing(
  context: ServerContext,
  gateway: HubGateway,
  commands: CommandService,
): () => Promise<void> {
  const { db, clock, log } = context;
  const recentSignals = createRecentSignals(context, gateway.replicaId);
  const followRemote = createRemoteFollower(context, commands, recentSignals);

  async function handleBurst(hub: HubIdentity, burst: Burst): Promise<void> {
    const frame = createLearnedFrame(joinReports(burst.reports));
    if (!frame) return;
    const now = clock.now();
    if (!(await isHubListening(db, hub.hubId, now))) return followRemote(hub, burst);

    const isHeldKey = joinReports(burst.handledReports).length > 0;
    const query = { homeId: hub.homeId, timings: frame.timings, heardByHubIds: [] };
    if (isHeldKey || (await recentSignals.hasMatch(query))) return;
    await finishListening(db, hub.hubId, now, formatIrCode(frame));
  }

  const batcher = new ReportBatcher((hub, burst) =>
    handleBurst(hub, burst).catch((error: unknown) =>
      log.error({ err: error, hubId: hub.hubId }, 'Handling a heard signal failed'),
    ),
  );

  function receiveReport(hub: HubIdentity, report: HubHeard): void {
    if (batcher.addReport(hub, report)) recentSignals.recordSignal(hub, 'heard', report.us);
  }

  gateway.events.on('heard', receiveReport);
  gateway.events.on('frameSent', (hub, { timings }) =>
    recentSignals.recordSignal(hub, 'sent', timings),
  );
  return () => {
    gateway.events.off('heard', receiveReport);
    return batcher.close();
  };
}
