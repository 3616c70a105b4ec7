import type { Handlers } from '../handler';
import { accountHandlers } from './account';
import { applianceHandlers } from './appliances';
import { authHandlers } from './auth';
import { codeHandlers } from './codes';
import { commandHandlers } from './commands';
import { homeHandlers } from './homes';
import { hubHandlers } from './hubs';
import { missionHandlers } from './missions';
import { noticeHandlers } from './notices';
import { sceneHandlers } from './scenes';
import { scheduleHandlers } from './schedules';
import { shareHandlers } from './shares';

export const handlers: Handlers = {
  ...accountHandlers,
  ...applianceHandlers,
  ...authHandlers,
  ...codeHandlers,
  ...commandHandlers,
  ...homeHandlers,
  ...hubHandlers,
  ...missionHandlers,
  ...noticeHandlers,
  ...sceneHandlers,
  ...scheduleHandlers,
  ...shareHandlers,
};
