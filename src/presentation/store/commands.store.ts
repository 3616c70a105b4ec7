import {
  planCommand,
  type Appliance,
  type ApplianceSettings,
  type UserAction,
} from '@hearthbeam/contract';
import type { CommandOutcome, CommandResult } from '../../domain/commands';
import { describeAction } from '../../domain/describe';
import { backgroundEvents, signOutEvents } from './app-events';
import { submitCommand } from './command-tracker';
import { useIsOffline } from './connection.store';
import { createUserStore } from './create-user-store';
import { announceMessage, showSnackbar } from './feedback.store';
import { getAppliance } from './homes.store';
import { usePreferencesStore } from './preferences.store';

const TEMPERATURE_DEBOUNCE_MS = 500;

/** What this phone's commands are doing to one appliance. */
interface Activity {
  pendingCount: number;
  /** The settings once every pending command is acknowledged. */
  expectedSettings?: ApplianceSettings;
  /** Whether the latest pending command only corrects the believed state. */
  isCorrection?: boolean;
  /** Shown until the next command, or until the appliance's state changes. */
  failure?: { message: string; stateVersion: number };
}

interface ControlState {
  /** The expected settings while commands are pending, and otherwise the acknowledged ones. */
  settings: ApplianceSettings;
  isPending: boolean;
  /** "Turning on…" or "Turning off…" until the hub acknowledges a change of power. */
  transitionText: string | null;
  /** True while the phone or the appliance's hub is offline. */
  isDisabled: boolean;
  error: string | null;
}

/** The props of a component that controls one appliance. */
export interface ControlProps {
  appliance: Appliance;
  control: ControlState;
}

const useActivityStore = createUserStore<Partial<Record<string, Activity>>>(() => ({}));

/** Temperatures that are displayed but not yet sent, by appliance id. */
const temperatureDrafts = new Map<
  string,
  { appliance: Appliance; action: UserAction; timer: ReturnType<typeof setTimeout> }
>();

export function useControlState({ id, state, hubStatus }: Appliance): ControlState {
  const isOffline = useIsOffline();
  const { expectedSettings, isCorrection, failure } =
    useActivityStore(activities => activities[id]) ?? {};
  const settings = expectedSettings ?? state;
  const isSwitching = settings.power !== state.power && !isCorrection;
  return {
    settings,
    transitionText: isSwitching ? `Turning ${settings.power ? 'on' : 'off'}…` : null,
    isPending: expectedSettings !== undefined,
    isDisabled: isOffline || hubStatus !== 'online',
    error: failure?.stateVersion === state.version ? failure.message : null,
  };
}

/** `addedCount` is 0 when `action` replaces a draft that is already counted as pending. */
function showAsPending(appliances: readonly Appliance[], action: UserAction, addedCount = 1): void {
  const activities = useActivityStore.getState();
  const updates = appliances.map((appliance): [string, Activity] => {
    const { pendingCount = 0, expectedSettings = appliance.state } = activities[appliance.id] ?? {};
    const plan = planCommand(appliance, expectedSettings, action, 'user');
    return [
      appliance.id,
      {
        pendingCount: pendingCount + addedCount,
        expectedSettings: plan?.settings ?? expectedSettings,
        isCorrection: action.action === 'mark',
      },
    ];
  });
  useActivityStore.setState(Object.fromEntries(updates));
}

function recordOutcome(appliance: Appliance, { error }: CommandOutcome): void {
  const { pendingCount = 1, ...activity } = useActivityStore.getState()[appliance.id] ?? {};
  const stateVersion = (getAppliance(appliance.id) ?? appliance).state.version;
  const failure = error === null ? undefined : { message: error, stateVersion };
  useActivityStore.setState({
    [appliance.id]:
      pendingCount > 1
        ? { ...activity, pendingCount: pendingCount - 1, failure }
        : { pendingCount: 0, failure },
  });
}

async function submitAction(appliance: Appliance, action: UserAction): Promise<CommandResult> {
  const outcome = await submitCommand({ ...action, applianceId: appliance.id }, appliance.hubId);
  recordOutcome(appliance, outcome);
  return { ...outcome, appliance };
}

/** A failure can take ten seconds, so it is shown on whichever screen the user has reached by then. */
async function submitAndReport(appliance: Appliance, action: UserAction): Promise<void> {
  const { error, note } = await submitAction(appliance, action);
  const { temperatureUnit } = usePreferencesStore.getState();
  if (error) showSnackbar(`${appliance.name}: ${error}`);
  else announceMessage(`${describeAction(action, appliance, temperatureUnit)}: ${note ?? 'done'}`);
}

function flushTemperatureDraft(applianceId: string): void {
  const draft = temperatureDrafts.get(applianceId);
  if (!draft) return;
  clearTimeout(draft.timer);
  temperatureDrafts.delete(applianceId);
  void submitAndReport(draft.appliance, draft.action);
}

/** Shows `action` on each appliance at once and sends it. Resolves when all have an outcome. */
export function sendToAppliances(
  appliances: readonly Appliance[],
  action: UserAction,
): Promise<CommandResult[]> {
  appliances.forEach(({ id }) => flushTemperatureDraft(id));
  showAsPending(appliances, action);
  return Promise.all(appliances.map(appliance => submitAction(appliance, action)));
}

export function sendAction(appliance: Appliance, action: UserAction): void {
  flushTemperatureDraft(appliance.id);
  showAsPending([appliance], action);
  void submitAndReport(appliance, action);
}

/** Shows `setTempC` at once, and sends only the last value of a quick series. */
export function sendTemperature(appliance: Appliance, setTempC: number): void {
  const action: UserAction = { action: 'set', params: { setTempC } };
  const previousDraft = temperatureDrafts.get(appliance.id);
  clearTimeout(previousDraft?.timer);
  showAsPending([appliance], action, previousDraft ? 0 : 1);
  const timer = setTimeout(() => flushTemperatureDraft(appliance.id), TEMPERATURE_DEBOUNCE_MS);
  temperatureDrafts.set(appliance.id, { appliance, action, timer });
}

// Timers stop in the background, so a draft would otherwise be sent when the app is next opened.
backgroundEvents.subscribe(() => [...temperatureDrafts.keys()].forEach(flushTemperatureDraft));

signOutEvents.subscribe(() => {
  temperatureDrafts.forEach(draft => clearTimeout(draft.timer));
  temperatureDrafts.clear();
});
