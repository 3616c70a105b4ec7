import { execFileSync } from 'node:child_process';

/** Runs in a child process, because Babel caches its configuration per process. */
function compileEntryPointForRelease(apiUrl: string) {
  return execFileSync(
    process.execPath,
    ['-p', "require('@babel/core').transformFileSync('index.js').code"],
    {
      // APP_ENV selects a settings file that does not exist, so a local .env.production is ignored.
      env: { NODE_ENV: 'production', APP_ENV: 'test', API_URL: apiUrl },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

test('a release build inlines an https API_URL', () => {
  expect(compileEntryPointForRelease('https://api.example.com')).toContain(
    '"https://api.example.com"',
  );
});

test.each(['', 'http://api.example.com', 'https://'])(
  'a release build fails with API_URL "%s"',
  apiUrl => {
    expect(() => compileEntryPointForRelease(apiUrl)).toThrow(
      'requires API_URL to be an https:// URL',
    );
  },
);
