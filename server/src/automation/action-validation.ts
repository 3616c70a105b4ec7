import { planCommand, type Appliance, type UserAction } from '@hearthbeam/contract';
import { ApiError } from '../http/api-error';

/** Refuses, when it is saved, an action that would fail on every run. */
export function requireSupportedAction(
  appliance: Appliance,
  action: UserAction,
  field?: string,
): void {
  if (planCommand(appliance, appliance.state, action, 'schedule')) return;
  throw new ApiError('invalid_input', `That action isn't available on ${appliance.name}.`, field);
}
