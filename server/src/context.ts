import type { FastifyBaseLogger } from 'fastify';
import type { DatabaseConnection } from './db/database';
import type { ReplicaBus } from './db/replica-bus';
import type { Api } from './http/api';
import type { LiveEvents } from './live/live-events';
import type { Clock } from './runtime/clock';
import type { PeriodicTasks } from './runtime/periodic-tasks';
import type { Settings } from './settings';

/** The infrastructure that every feature is given. */
export interface ServerContext extends DatabaseConnection {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  api: Api;
  bus: ReplicaBus;
  live: LiveEvents;
  tasks: PeriodicTasks;
}
