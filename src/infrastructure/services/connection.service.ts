export { configureApiClient, setAccessToken } from '../../data/api-client';
export { openLiveConnection } from '../../data/live-connection';
export { toServerTimeMs } from '../../data/server-clock';
