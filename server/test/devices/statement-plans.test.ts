import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createStatementPool } from '../../src/commands/statement-pool';
import * as statements from '../../src/commands/statements';
import { setUpEnvironment } from '../support/test-environment';

const environment = setUpEnvironment();

/** The index conditions that find a bounded number of rows, however large the table is. */
const POINT_LOOKUP = new RegExp(
  [
    String.raw`^\w+_pkey \(+(appliance_)?id = `,
    String.raw`^commands_pending \(+hub_id = `,
    String.raw`^commands_client_id \(+user_id = .*client_id = `,
  ].join('|'),
);

function listScans(node) {
  const isTableScan = node['Relation Name'] && node['Node Type'].endsWith('Scan');
  const scan = `${node['Index Name'] ?? node['Relation Name']} ${node['Index Cond']}`;
  return [...(isTableScan ? [scan] : []), ...(node.Plans ?? []).flatMap(listScans)];
}

async function listUnboundedScans() {
  const pool = createStatementPool({
    settings: { DATABASE_URL: environment.databaseUrl },
    log: console,
  });
  onTestFinished(pool.close);
  const scans = [];
  for (const { name, text } of Object.values(statements)) {
    const parameterCount = new Set(text.match(/\$\d/g)).size;
    await pool.run({ text: `prepare "${name}" as ${text}` }, []);
    const execution = `execute "${name}"(${Array(parameterCount).fill('null')})`;
    const [row] = await pool.run({ text: `explain (format json) ${execution}` }, []);
    const unboundedScans = listScans(row['QUERY PLAN'][0].Plan).filter(
      scan => !POINT_LOOKUP.test(scan),
    );
    scans.push(...unboundedScans.map(scan => `${name}: ${scan}`));
  }
  return scans;
}

test('plans made on a new database only look rows up by key', async () => {
  expect(await listUnboundedScans()).toEqual([]);
});

test('plans made while no command is pending only look rows up by key', async () => {
  await sql`
    create temporary view ids as select number::text as id from generate_series(1, 2000) as number;
    insert into users (id, email, display_name, time_zone, created_at)
      select id, id, '', 'UTC', now() from ids;
    insert into homes (id, owner_id, name) select id, id, '' from ids;
    insert into hubs (id, home_id, serial, fingerprint, name, created_at)
      select id, id, '', '', '', now() from ids;
    insert into appliances (id, hub_id, owner_id, name, room, type, brand)
      select id, id, id, '', '', 'tv', '' from ids;
    insert into appliance_states (appliance_id, settings, updated_at)
      select id, '{}', now() from ids;
    insert into appliance_members (appliance_id, user_id) select id, '1' from ids;
    insert into commands (id, appliance_id, user_id, hub_id, action, params, origin, status, created_at)
      select id, id, id, id, 'set', '{}', 'user', 'acked', now() from ids;
    analyze
  `.execute(environment.db);
  expect(await listUnboundedScans()).toEqual([]);
});
