export { offlineCache } from '../../data/storage';
