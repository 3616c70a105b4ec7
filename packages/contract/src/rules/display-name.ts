import { LIMITS } from '../limits';

/** A new account's name: "first.last+home@example.com" gives "First Last". */
export function getDefaultDisplayName(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[^._-]+/g);
  const name = words?.map(word => word.charAt(0).toUpperCase() + word.slice(1)).join(' ') ?? email;
  return name.slice(0, LIMITS.nameLength).trimEnd();
}
