import { accountRoutes } from './account';
import { applianceRoutes } from './appliances';
import { authRoutes } from './auth';
import { codeRoutes } from './codes';
import { commandRoutes } from './commands';
import { homeRoutes } from './homes';
import { missionRoutes } from './missions';
import { sceneRoutes } from './scenes';
import { scheduleRoutes } from './schedules';
import { shareRoutes } from './shares';

export const routes = {
  ...authRoutes,
  ...accountRoutes,
  ...homeRoutes,
  ...applianceRoutes,
  ...codeRoutes,
  ...commandRoutes,
  ...sceneRoutes,
  ...scheduleRoutes,
  ...missionRoutes,
  ...shareRoutes,
};
