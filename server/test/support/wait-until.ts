export { waitUntil } from '../../../dev/wait-until';
