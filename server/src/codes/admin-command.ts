import { APPLIANCE_TYPES } from '@hearthbeam/contract';
import { Command, Option } from 'commander';
import type { Database } from '../db/database';
import { importCodes } from './import/import-codes';
import type { ImportOptions } from './import/read-remote-file';

export function createCodesCommand(
  runWithDatabase: <Result>(work: (db: Database) => Promise<Result>) => Promise<Result>,
): Command {
  const importCommand = new Command('import')
    .description("Add Flipper .ir remote files to this server's code library")
    .argument('<paths...>', '.ir files, or directories to search for them')
    .addOption(
      new Option('--type <type>', 'appliance type of every file (default: inferred)').choices(
        APPLIANCE_TYPES.filter(type => type !== 'other'),
      ),
    )
    .option('--brand <name>', 'brand of every file (default: inferred)')
    .action(async (paths: string[], options: ImportOptions) => {
      const counts = await runWithDatabase(db => importCodes(db, paths, options, console.log));
      if (counts.failed > 0) process.exitCode = 1;
    });
  return new Command('codes')
    .description('Manage the infrared code library')
    .addCommand(importCommand);
}
