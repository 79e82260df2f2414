import { expect, test } from '@playwright/test';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function finishFirstRun(page) {
  await page.goto('/');
  await pressButton(page, 'Continue');
  for (const [label, option] of Object.entries({ Year: '2010', Make: 'Toyota', Model: 'Prius' })) {
    await pressButton(page, label);
    await page.getByRole('searchbox').fill(option);
    await page.getByRole('radio', { name: option, exact: true }).click();
  }
  await page.getByLabel('Tank size').fill('11,9');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Toyota Prius.*50\.0 mpg/ })).toBeVisible();
  // Loading the app again also proves that the vehicle was stored.
  await page.goto('/');
}

test.beforeEach(({ page }) => finishFirstRun(page));

test('plans the cheapest route and hands it to a navigation app', async ({ page }) => {
  await pressButton(page, 'Add price');
  await page.getByLabel('Price per gallon').fill('3.459');
  await pressButton(page, 'Save');
  await pressButton(page, 'Plan route');
  await pressButton(page, /^To,/);
  await page.getByRole('searchbox').fill('airport');
  await pressButton(page, /^Airport/);
  await expect(page.getByRole('radio').first()).toContainText(/No tolls.*Saves \$/);

  await pressButton(page, 'Drive with…');
  const handoffLog = page.waitForEvent('console', (message) => message.text().startsWith('Opened'));
  await pressButton(page, /^Google Maps/);

  expect((await handoffLog).text()).toMatch(/google\.com\/maps\/dir\/.*&avoid=tolls&waypoints=/);
});

test('records a simulated drive with no taps in the app', async ({ page }) => {
  await pressButton(page, 'Open simulator');
  await pressButton(page, 'Drive with adapter');
  await expect(page.getByRole('button', { name: 'Stop trip' })).toBeVisible();

  await pressButton(page, 'Open simulator');
  await pressButton(page, 'Skip 5 minutes');
  await expect(page.getByRole('button', { name: 'Skip 5 minutes' })).toBeEnabled();
  await pressButton(page, 'End drive');
  await pressButton(page, 'Skip 5 minutes');
  await pressButton(page, 'Close');
  await page.getByLabel('Trips tab').click();

  await expect(page.getByRole('button', { name: /\d\.\d mi/ })).toHaveCount(1);
});

test('restores a scanned expense from a backup after all data is deleted', async ({ page }) => {
  await page.getByLabel('Expenses tab').click();
  await pressButton(page, 'Scan receipt');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Save');

  await page.getByLabel('Settings tab').click();
  await pressButton(page, /^Back up and restore/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up now');
  const backupPath = await (await download).path();
  await page.goto('/settings');
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a backup');
  await (await fileChooser).setFiles(backupPath);
  await pressButton(page, 'Restore');
  await page.getByLabel('Expenses tab').click();

  await expect(page.getByRole('button', { name: /^MAIN ST FUEL.*\$54\.20/ })).toHaveCount(1);
});
