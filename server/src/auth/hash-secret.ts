import { hash } from 'node:crypto';

/** For random secrets only: it is not a password hash. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
