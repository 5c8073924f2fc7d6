import { expect, test } from '../support/browser';

test('the lens can be dragged to another tab, and a tap still works afterwards', async ({
  page,
}) => {
  const tab = (name) => page.getByRole('tab', { name });
  await page.goto('/app/');

  await tab('Canciones').dragTo(tab('Escenario'), { steps: 10 });
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Escenario');

  await tab('Más').click();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Más');
});
