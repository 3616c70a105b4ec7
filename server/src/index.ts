export type { PushSender } from './notices/types';
export { systemClock, type Clock } from './runtime/clock';
export { parseSettings } from './settings';
export { startServer, type RunningServer } from './start-server';
