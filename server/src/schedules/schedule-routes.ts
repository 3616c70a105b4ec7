import { routes } from '@hearthbeam/contract';
import { runUserTransaction, type Engine } from '../automation/engine';
import { saveSchedule, setOffTimer, updateSchedule } from './save-schedule';
import { listOwnedSchedules, requireOwnedSchedule, serializeSchedule } from './schedule-rows';

export function registerScheduleRoutes(engine: Engine): void {
  const { api, db, live } = engine;

  api.handle(routes.listSchedules, async ({ userId }) => ({
    schedules: (await listOwnedSchedules(db, userId)).map(serializeSchedule),
  }));

  api.handle(routes.saveSchedule, ({ userId, body }) =>
    runUserTransaction(engine, userId, transaction =>
      saveSchedule(engine, transaction, userId, body),
    ),
  );

  api.handle(routes.updateSchedule, ({ userId, params, body }) =>
    runUserTransaction(engine, userId, transaction =>
      updateSchedule(engine, transaction, userId, { id: params.id, ...body }),
    ),
  );

  api.handle(routes.setOffTimer, ({ userId, params, body }) =>
    runUserTransaction(engine, userId, transaction =>
      setOffTimer(engine, transaction, userId, { applianceId: params.id, ...body }),
    ),
  );

  api.handle(routes.deleteSchedule, async ({ userId, params }) => {
    await runUserTransaction(engine, userId, async transaction => {
      const { id } = await requireOwnedSchedule(transaction.db, userId, params.id);
      await transaction.db.deleteFrom('schedules').where('id', '=', id).execute();
    });
    live.invalidate([userId], 'schedules');
    return {};
  });
}
