import {
  createInitialSettings,
  planCommand,
  routes,
  type Capabilities,
} from '@hearthbeam/contract';
import {
  formatIrCode,
  getCapabilities,
  getTestKeys,
  renderAc,
  renderKey,
  renderLearnedKey,
  type Frame,
} from '@hearthbeam/infrared';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { HubGateway } from '../gateway/gateway';
import { ApiError } from '../http/api-error';
import { requireOwnedHub } from '../hubs/access';
import { parseIrCodeInput } from './ir-code';

type TrialStep = 'power' | 'secondKey';

const TRIAL_TEMPERATURE_STEP_C = 2;

/** The first step starts the unit a little warm. The second leaves it in a new appliance's settings. */
function renderAcTrial(
  codeSetId: string,
  capabilities: Capabilities,
  step: TrialStep,
): Frame | null {
  const settings = createInitialSettings('ac', capabilities, step === 'secondKey');
  const offsetC = step === 'power' ? TRIAL_TEMPERATURE_STEP_C : 0;
  const params = { power: true, setTempC: (settings.setTempC ?? 0) + offsetC };
  const appliance = { capabilities, levelCount: null, learnedKeys: [] };
  const transmission = planCommand(appliance, settings, { action: 'set', params }, 'user')
    ?.transmissions[0];
  if (transmission?.kind !== 'ac') return null;
  return renderAc(codeSetId, transmission.state, { power: transmission.previousPower });
}

function renderKeyTrial(codeSetId: string, step: TrialStep, pressCount: number): Frame | null {
  const key = getTestKeys(codeSetId)[step];
  return key && renderKey(codeSetId, key, pressCount);
}

function renderCodeSetTrial(codeSetId: string, step: TrialStep, pressCount: number): Frame {
  const capabilities = getCapabilities(codeSetId);
  const frame = capabilities?.ac
    ? renderAcTrial(codeSetId, capabilities, step)
    : renderKeyTrial(codeSetId, step, pressCount);
  if (!frame)
    throw new ApiError('invalid_input', "That code can't be tested. Try another one.", 'codeSetId');
  return frame;
}

async function incrementPressCount(db: Database, hubId: string): Promise<number> {
  const { pressCount } = await db
    .insertInto('trialCounters')
    .values({ hubId, pressCount: 1 })
    .onConflict(conflict =>
      conflict.column('hubId').doUpdateSet({ pressCount: sql`trial_counters.press_count + 1` }),
    )
    .returning('pressCount')
    .executeTakeFirstOrThrow();
  return pressCount;
}

export function registerTrialRoute({ api, db }: ServerContext, gateway: HubGateway): void {
  api.handle(routes.testCode, async ({ userId, params, body }) => {
    const hub = await requireOwnedHub(db, userId, params.id);
    const pressCount = await incrementPressCount(db, hub.id);
    const frame =
      'irCode' in body
        ? renderLearnedKey(formatIrCode(parseIrCodeInput(body.irCode, 'irCode')), pressCount)
        : renderCodeSetTrial(body.codeSetId, body.step, pressCount);
    await gateway.sendRequest(hub.id, { op: 'send', frame });
    return {};
  });
}
