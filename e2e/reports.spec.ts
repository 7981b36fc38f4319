import { createAppearance, createTruck } from './support/arrange';
import { expect, test } from './support/fixtures';

test('an eater without an account reports a truck', async ({
  page,
  device,
  operator,
}) => {
  const truck = await createTruck(operator, { name: 'Bohnenbus' });
  await createAppearance(operator, truck);
  await device.launch();
  await page.goto(`/trucks/${truck.id}`);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Wrong information' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Thank you. We’ll take a look.')).toBeVisible();
});
