import { LIMITS, routes, type LearnedKey } from '@hearthbeam/contract';
import { formatIrCode } from '@hearthbeam/infrared';
import { nanoid } from 'nanoid';
import { parseIrCodeInput } from '../codes/ir-code';
import type { ServerContext } from '../context';
import type { Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { editAppliance } from './edit-appliance';

export interface LearnedKeyDependencies {
  /** Lets other features remove what refers to the key, in the same transaction. */
  onLearnedKeyDeleted(transaction: Transaction, applianceId: string, keyId: string): Promise<void>;
}

/** Replaces the key that has the id of `savedKey`, and takes its role from any other key. */
function replaceKey(keys: readonly LearnedKey[], savedKey: LearnedKey): LearnedKey[] {
  return keys.map(key => {
    if (key.id === savedKey.id) return savedKey;
    return key.role === savedKey.role ? { ...key, role: null } : key;
  });
}

function requireKey(keys: readonly LearnedKey[], keyId: string): LearnedKey {
  const key = keys.find(({ id }) => id === keyId);
  if (!key) throw new ApiError('not_found', 'That key has been removed.');
  return key;
}

export function addLearnedKey(
  keys: readonly LearnedKey[],
  input: Omit<LearnedKey, 'id'>,
): LearnedKey[] {
  if (keys.length >= LIMITS.learnedKeysPerAppliance) {
    throw new ApiError(
      'limit_reached',
      `An appliance can have up to ${LIMITS.learnedKeysPerAppliance} learned keys. Remove one to add another.`,
    );
  }
  const key = {
    ...input,
    id: nanoid(),
    irCode: formatIrCode(parseIrCodeInput(input.irCode, 'irCode')),
  };
  return replaceKey([...keys, key], key);
}

export function registerLearnedKeyRoutes(
  context: ServerContext,
  { onLearnedKeyDeleted }: LearnedKeyDependencies,
): void {
  const { api } = context;

  api.handle(routes.createLearnedKey, ({ userId, params, body }) =>
    editAppliance(context, userId, params.id, ({ learnedKeys }) => ({
      learnedKeys: JSON.stringify(addLearnedKey(learnedKeys, body)),
    })),
  );

  api.handle(routes.updateLearnedKey, ({ userId, params, body }) =>
    editAppliance(context, userId, params.id, ({ learnedKeys }) => {
      const key = { ...requireKey(learnedKeys, params.keyId), ...body };
      return { learnedKeys: JSON.stringify(replaceKey(learnedKeys, key)) };
    }),
  );

  api.handle(routes.deleteLearnedKey, ({ userId, params }) =>
    editAppliance(context, userId, params.id, async ({ learnedKeys }, transaction) => {
      const deletedKey = requireKey(learnedKeys, params.keyId);
      await onLearnedKeyDeleted(transaction, params.id, deletedKey.id);
      return { learnedKeys: JSON.stringify(learnedKeys.filter(key => key !== deletedKey)) };
    }),
  );
}
