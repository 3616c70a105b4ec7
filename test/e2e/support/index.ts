export { expect } from '@playwright/test';
export { waitForSignInCode } from '../../../dev/home/account';
export { expectAccessible } from './accessibility';
export { openApp, test } from './fixtures';
