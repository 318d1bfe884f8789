import type { Page } from '@playwright/test';
import { button } from '../date/dating.ts';
import { expect, expectAccessible, screenshot, test } from '../support/fixtures.ts';

/** Chromium's own stand-in for a phone that holds passkeys and is unlocked by its owner. */
async function addAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function signOut(page: Page) {
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

async function openPasskeys(page: Page) {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await button(page, 'Passkeys').click();
}

test('a member adds a passkey, signs in with it, and removes it', async ({ openPage, makeMember }) => {
  const { email } = await makeMember({ connect: false });
  const page = await openPage({ prepare: addAuthenticator });
  page.on('dialog', (dialog) => {
    throw new Error(`The page raised an alert: ${dialog.message()}`);
  });
  const passkeySignIn = button(page, 'Sign in with a passkey');

  await passkeySignIn.click();
  await expect(page.getByText('No passkey was used.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(page, 'Continue with email').click();
  await page.getByRole('textbox', { name: /code/i }).fill('000000');

  await openPasskeys(page);
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await screenshot(page, 'passkeys-empty');
  await button(page, 'Add a passkey').click();
  await expect(page.getByText('Not used yet')).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(page.getByText('This device already has a passkey')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'passkeys');

  await signOut(page);
  await passkeySignIn.click();
  await openPasskeys(page);
  await expect(page.getByText('Last used')).toBeVisible();

  await page.getByRole('button', { name: 'Remove the passkey' }).click();
  await button(page, 'Remove').click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await signOut(page);
  await passkeySignIn.click();
  await expect(page.getByText("That passkey isn't linked to an account.")).toBeVisible();
});
