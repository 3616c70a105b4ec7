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
import { announceMessage } from './feedback.store';
import { getAppliance } from './homes.store';
import { usePreferencesStore } from './preferences.store';

const TEMPERATURE_DEBOUNCE_MS = 500;

/** What this phone's commands are doing to one appliance. */
interface Activity {
  pendingCount: number;
  /** The settings once every pending command is acknowledged. */
  expectedSettings?: ApplianceSettings;
  /** Shown until the next command, or until the appliance's state changes. */
  failure?: { message: string; stateVersion: number };
}

interface ControlState {
  /** The expected settings while commands are pending, and otherwise the acknowledged ones. */
  settings: ApplianceSettings;
  isPending: boolean;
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
  const { expectedSettings, failure } = useActivityStore(activities => activities[id]) ?? {};
  return {
    settings: expectedSettings ?? state,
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
      },
    ];
  });
  useActivityStore.setState(Object.fromEntries(updates));
}

/** Returns false if sign-out has cleared the appliance's activity. */
function recordOutcome(appliance: Appliance, { error }: CommandOutcome): boolean {
  const activity = useActivityStore.getState()[appliance.id];
  if (!activity) return false;
  const pendingCount = activity.pendingCount - 1;
  const stateVersion = (getAppliance(appliance.id) ?? appliance).state.version;
  useActivityStore.setState({
    [appliance.id]: {
      pendingCount,
      expectedSettings: pendingCount > 0 ? activity.expectedSettings : undefined,
      failure: error === null ? undefined : { message: error, stateVersion },
    },
  });
  return true;
}

/** After sign-out the promise stays pending, so that no result is shown outside its session. */
function submitAction(
  appliances: readonly Appliance[],
  action: UserAction,
): Promise<CommandResult[]> {
  return Promise.all(
    appliances.map(
      appliance =>
        new Promise<CommandResult>(resolve =>
          submitCommand({
            target: { ...action, applianceId: appliance.id },
            hubId: appliance.hubId,
            onOutcome(outcome) {
              if (recordOutcome(appliance, outcome)) resolve({ ...outcome, appliance });
            },
          }),
        ),
    ),
  );
}

async function announceResult(
  action: UserAction,
  results: Promise<CommandResult[]>,
): Promise<void> {
  const { temperatureUnit } = usePreferencesStore.getState();
  for (const { appliance, error, note } of await results) {
    announceMessage(
      `${describeAction(action, appliance, temperatureUnit)}: ${error ?? note ?? 'done'}`,
    );
  }
}

function flushTemperatureDraft(applianceId: string): void {
  const draft = temperatureDrafts.get(applianceId);
  if (!draft) return;
  clearTimeout(draft.timer);
  temperatureDrafts.delete(applianceId);
  void announceResult(draft.action, submitAction([draft.appliance], draft.action));
}

/** Shows `action` on each appliance at once and sends it. Resolves when all have an outcome. */
export function sendToAppliances(
  appliances: readonly Appliance[],
  action: UserAction,
): Promise<CommandResult[]> {
  appliances.forEach(({ id }) => flushTemperatureDraft(id));
  showAsPending(appliances, action);
  return submitAction(appliances, action);
}

export function sendAction(appliance: Appliance, action: UserAction): void {
  void announceResult(action, sendToAppliances([appliance], action));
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
