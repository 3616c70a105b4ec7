import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { routes } from '@hearthbeam/contract';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { importCodes } from '../../src/codes/import/import-codes';
import { setUpEnvironment } from '../support/test-environment';
import { capturePress, createHome, renderPress } from './support';

const CODE_SET_ID = 'keys:power=nec.77.e1,volumeUp=e2';
const REMOTE_FILE = `Filetype: IR signals file
Version: 1
#
name: Power
type: parsed
protocol: NEC
address: 77 00 00 00
command: E1 00 00 00
#
name: Vol_up
type: parsed
protocol: NEC
address: 77 00 00 00
command: E2 00 00 00
`;

const environment = setUpEnvironment();
let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'hearthbeam-import-'));
  await environment.db.deleteFrom('importedCodeSets').execute();
});
afterEach(() => rm(directory, { recursive: true }));

async function importFiles(files: Record<string, string>, options = {}) {
  for (const [name, text] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, name)), { recursive: true });
    await writeFile(path.join(directory, name), text);
  }
  const lines: string[] = [];
  await importCodes(environment.db, [directory], options, line =>
    lines.push(line.replace(directory + path.sep, '')),
  );
  return lines;
}

const listStoredSets = () => environment.db.selectFrom('importedCodeSets').selectAll().execute();

test('an imported set joins the brands and candidates of every running replica', async () => {
  await environment.startReplica();
  const { token } = await environment.signIn();
  const clients = environment.replicas.map(({ apiUrl }) => new ApiClient(apiUrl, token));
  const listBrands = async client =>
    (await client.call(routes.listBrands, { query: { type: 'tv' } })).brands;
  for (const client of clients) expect(await listBrands(client)).not.toContain('Acme Vision');

  await importFiles({ 'TVs/Acme_Vision/A1.ir': REMOTE_FILE });
  for (const client of clients) {
    expect(await listBrands(client)).toContain('Acme Vision');
    const { candidates } = await client.call(routes.listCodeCandidates, {
      query: { type: 'tv', brand: 'acme-vision' },
    });
    expect(candidates[0].codeSetId).toBe(CODE_SET_ID);
  }
});

test('one press finds an imported set', async () => {
  await importFiles({ 'Acme TV.ir': REMOTE_FILE });
  const { owner, hub } = await createHome(environment);
  const { matches } = await capturePress(owner, hub, renderPress({ codeSetId: CODE_SET_ID }), 'tv');
  expect(matches).toEqual([{ codeSetId: CODE_SET_ID, secondKey: 'volumeUp' }]);
});

test('importing twice changes nothing', async () => {
  await importFiles({ 'Acme_A1.ir': REMOTE_FILE });
  const storedSets = await listStoredSets();
  expect((await importFiles({})).at(-1)).toBe('0 added, 1 unchanged, 0 skipped, 0 failed');
  expect(await listStoredSets()).toEqual(storedSets);
});

test('a bad file is named with its line, and the rest still load', async () => {
  const lines = await importFiles({
    'Acme_1.ir': REMOTE_FILE.replace('E2 00', 'ZZ 00'),
    'Acme_2.ir': REMOTE_FILE.replace('Power', 'Menu'),
    'Acme_3.IR': REMOTE_FILE,
    'notes.txt': 'not a remote',
  });
  expect(lines).toEqual([
    '[1/3] Acme_1.ir:14: failed: expected four hex bytes, such as "07 00 00 00"',
    '[2/3] Acme_2.ir: skipped (speaker, Acme): no readable power key',
    '[3/3] Acme_3.IR: added (speaker, Acme)',
    '1 added, 0 unchanged, 1 skipped, 1 failed',
  ]);
});

test.each([
  ['Audio_and_Video_Receivers/Acme/A1.ir', {}, 'speaker', 'Acme'],
  ['continental_edison_HDTV10.ir', {}, 'tv', 'Continental Edison'],
  ['Projectors/Acme_P1.ir', {}, 'tv', 'Acme'],
  ['Acme_AC2000_amp.ir', {}, 'speaker', 'Acme'],
  ['TVs/Acme/A1.ir', { type: 'speaker', brand: ' Other  Brand ' }, 'speaker', 'Other Brand'],
])('%s with the options %j is a %s of %s', async (name, options, type, brand) => {
  await importFiles({ [name]: REMOTE_FILE }, options);
  expect(await listStoredSets()).toMatchObject([{ type, brand }]);
});

test('a remote of a type that has no code sets is skipped', async () => {
  const [line] = await importFiles({ 'Cable_Boxes/Acme/B1.ir': REMOTE_FILE });
  expect(line).toMatch(/skipped: .*pass --type/);
  expect(await listStoredSets()).toEqual([]);
});

test('the admin command loads the good files and exits with 1 when one is missing', async () => {
  await writeFile(path.join(directory, 'Acme.ir'), REMOTE_FILE);
  const run = promisify(execFile)(
    'npm',
    ['run', '-s', 'admin', '--', 'codes', 'import', path.join(directory, 'missing.ir'), directory],
    {
      env: { ...process.env, DATABASE_URL: environment.databaseUrl },
    },
  );
  await expect(run).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('1 added, 0 unchanged, 0 skipped, 1 failed'),
  });
});
