import { test as baseTest, expect } from '@playwright/test';

/**
 * Playwright's `test`, which also fails on a console error. services.logError writes one, and so
 * does a string outside <Text>, which fails to render on a phone.
 */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', error => errors.push(error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
