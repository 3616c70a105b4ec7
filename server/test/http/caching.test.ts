import { expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';

const environment = setUpEnvironment();

test.each(['/account', '/health', '/commands/unknown', '/unknown'])(
  'the response to GET %s may not be stored',
  async path => {
    const { apiUrl, token } = await environment.signIn();
    const response = await fetch(apiUrl + path, { headers: { authorization: `Bearer ${token}` } });
    expect(response.headers.get('cache-control')).toBe('no-store');
  },
);
