import { expect, expectAccessible, screenshot, test } from '../support/fixtures.ts';
import { button, expectHeading, expectHome } from './signUp.ts';

test("reload keeps the screen, and the app's and the browser's back both work", async ({ openMember }) => {
  const { page } = await openMember({ path: '/app/edit-what-matters' });
  await button(page, 'Back').click();
  await expectHome(page);

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page).toHaveURL(/\/app\/me$/);
  await expectAccessible(page);
  await page.goBack();
  await expectHome(page);
  await page.getByRole('tab', { name: 'Matches' }).click();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Matches' })).toHaveAttribute('aria-selected', 'true');

  await page.goto('/app/no-such-screen');
  await expectHome(page);
  await screenshot(page, 'wide', [{ width: 1280, height: 800 }]);
});

test('the app opens from what it kept when the API is out of reach', async ({ openMember }) => {
  const { page } = await openMember();
  await expectHome(page);
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByText("You're offline. Reconnecting…")).toBeVisible();
  await expectHome(page);
  await page.unrouteAll();
  await expect(page.getByText("You're offline. Reconnecting…")).toBeHidden();
});

test('a session that ends elsewhere signs this device out and leaves nothing of the member', async ({
  openMember,
}) => {
  const { page, member } = await openMember();
  await expectHome(page);
  await member.ok('POST', '/auth/sign-out');
  await expectHeading(page, 'Talk first. See later.');
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
