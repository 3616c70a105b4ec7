import { createInitialSettings, getDefaultLevelCount, routes } from '@hearthbeam/contract';
import { isCodeSetOfType } from '@hearthbeam/infrared';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import { changeHome } from '../homes/change-home';
import { resolveRoomName } from '../homes/rooms';
import { ApiError } from '../http/api-error';
import { requireHubCapacity } from '../hubs/access';
import { isActiveAt } from '../sharing/share-queries';
import { requireOwnedAppliance } from './access';
import { deleteAppliances, type OnAppliancesDeleting } from './deletion';
import { editAppliance } from './edit-appliance';
import {
  addLearnedKey,
  registerLearnedKeyRoutes,
  type LearnedKeyDependencies,
} from './learned-keys';
import { getApplianceCapabilities } from './queries';
import { updateApplianceSettings } from './states';

interface ApplianceDependencies extends LearnedKeyDependencies {
  onAppliancesDeleting: OnAppliancesDeleting;
  listDependents(
    ownerId: string,
    applianceId: string,
  ): Promise<{ sceneNames: string[]; scheduleNames: string[] }>;
}

/** Members, and people whose invitation is still open. */
async function listMemberEmails(
  { db, clock }: ServerContext,
  applianceId: string,
): Promise<string[]> {
  const shares = await db
    .selectFrom('shares')
    .where(isActiveAt(clock.now()))
    .innerJoin('shareAppliances', 'shareAppliances.shareId', 'shares.id')
    .select('memberEmail')
    .distinct()
    .where('applianceId', '=', applianceId)
    .orderBy('memberEmail')
    .execute();
  return shares.map(share => share.memberEmail);
}

export function registerApplianceRoutes(
  context: ServerContext,
  { onAppliancesDeleting, onLearnedKeyDeleted, listDependents }: ApplianceDependencies,
): void {
  const { api, clock } = context;
  registerLearnedKeyRoutes(context, { onLearnedKeyDeleted });

  api.handle(routes.createAppliance, ({ userId, body: { power, ...fields } }) => {
    const { type, codeSetId } = fields;
    if (codeSetId !== null && !isCodeSetOfType(codeSetId, type)) {
      throw new ApiError(
        'invalid_input',
        'Those codes are not for this type of appliance.',
        'codeSetId',
      );
    }
    const id = nanoid();
    const learnedKeys = fields.learnedKeys.reduce(addLearnedKey, []);
    const capabilities = getApplianceCapabilities({ codeSetId, learnedKeys });

    return changeHome(context, userId, async ({ db }) => {
      await requireHubCapacity(db, userId, fields.hubId, 1);
      await db
        .insertInto('appliances')
        .values({
          ...fields,
          id,
          ownerId: userId,
          room: await resolveRoomName(db, userId, id, fields.room),
          learnedKeys: JSON.stringify(learnedKeys),
          levelCount: getDefaultLevelCount(type),
        })
        .execute();
      await db
        .insertInto('applianceStates')
        .values({
          applianceId: id,
          settings: JSON.stringify(createInitialSettings(type, capabilities, power)),
          updatedAt: clock.now(),
        })
        .execute();
      return requireOwnedAppliance(db, userId, id);
    });
  });

  api.handle(routes.updateAppliance, ({ userId, params: { id }, body }) =>
    editAppliance(context, userId, id, async (appliance, transaction) => {
      const { hubId = appliance.hubId, room = appliance.room, levelCount } = body;
      if (hubId !== appliance.hubId) await requireHubCapacity(transaction.db, userId, hubId, 1);
      if (levelCount !== undefined) {
        if (appliance.levelCount === null) {
          throw new ApiError('invalid_input', 'Only fans and lights have steps.', 'levelCount');
        }
        await updateApplianceSettings(context, transaction, [id], 'user', ({ state }) =>
          state.level !== null && state.level > levelCount ? { ...state, level: levelCount } : null,
        );
      }
      return { ...body, room: await resolveRoomName(transaction.db, userId, id, room) };
    }),
  );

  api.handle(routes.getApplianceDependents, async ({ userId, params: { id } }) => {
    await requireOwnedAppliance(context.db, userId, id);
    return {
      memberEmails: await listMemberEmails(context, id),
      ...(await listDependents(userId, id)),
    };
  });

  api.handle(routes.deleteAppliance, ({ userId, params: { id } }) =>
    changeHome(context, userId, async transaction => {
      await requireOwnedAppliance(transaction.db, userId, id);
      await deleteAppliances(context, transaction, [id], onAppliancesDeleting);
      return {};
    }),
  );
}
