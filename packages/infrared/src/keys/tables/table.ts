import { keyRoleSchema } from '@hearthbeam/contract';
import { parseKeyCode, type KeySet } from '../key-set';

export interface TableRow {
  keySet: KeySet;
  /** How many known remotes of each brand use the set. The brand is empty for unbranded remotes. */
  remoteCounts: Map<string, number>;
}

function parseRemoteCounts(text: string, weight: number): Map<string, number> {
  return new Map(
    text.split(',').map(entry => {
      const [brand = '', count = '1'] = entry.trim().split('*');
      return [brand === '?' ? '' : brand, Number(count) * weight];
    }),
  );
}

/**
 * Parses a table whose first line names a key role for each column. Every other line is one set:
 *
 *     protocol.address  command command ... | Brand*remoteCount, Brand
 *
 * Numbers are hex. `-` is a missing key, `protocol.address.command` is a key with an address of its
 * own, and the brand `?` is an unbranded remote. Each remote counts as `weight` remotes.
 */
export function parseTable(table: string, weight: number): TableRow[] {
  const [header = '', ...lines] = table.trim().split('\n');
  const roles = header.split(/ +/).map(name => keyRoleSchema.parse(name));
  return lines.map(line => {
    const [codeText = '', brandText = ''] = line.split('|');
    const [device, ...cells] = codeText.trim().split(/ +/);
    const defaultCode = parseKeyCode(`${device}.00`);
    if (!defaultCode || cells.length !== roles.length)
      throw new Error(`Invalid table row: ${line}`);

    const keySet: KeySet = {};
    for (const [index, role] of roles.entries()) {
      if (cells[index] === '-') continue;
      const code = parseKeyCode(cells[index] ?? '', defaultCode);
      if (!code) throw new Error(`Invalid ${role} code in table row: ${line}`);
      keySet[role] = code;
    }
    return { keySet, remoteCounts: parseRemoteCounts(brandText, weight) };
  });
}
