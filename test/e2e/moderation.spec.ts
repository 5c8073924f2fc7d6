import { expect, test } from '../support/browser';
import { button } from '../support/buttons';
import { follow, publish, report, signUpMany, targetOf } from '../support/community';
import { postCard, sendReport } from '../support/community-screen';
import { expectAccessible } from '../support/screen-faults';

test('the third report hides a post and brings it before a moderator @acceptance-08', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const text = 'Gana dinero sin moverte de casa';
  const [author, ...earlier] = await signUpMany(server, 3);
  const post = await publish(author, { text });
  for (const reporter of earlier) await report(reporter, targetOf('post', post));
  await follow(await signUp(), author);

  await page.goto('/app/community');
  await button(postCard(page, text), 'Más opciones').click();
  await sendReport(page, 'Reportar publicación');
  await expect(page.getByText('Tu muro está vacío')).toBeVisible();
  await page.goto('/app/moderation');
  await expect(page.getByText('solo para moderadores')).toBeVisible();

  const authors = await openDevice(author);
  await authors.goto('/app/community');
  await expect(postCard(authors, text)).toContainText('En revisión');

  const queue = await openDevice(
    await server.signUp({ role: 'moderator', displayName: 'Diaconisa' }),
  );
  await queue.goto('/app/more');
  await button(queue, 'Moderación').click();
  await expect(postCard(queue, text)).toContainText(/3 reportes.*Oculto/);
  await expectAccessible(queue);

  await button(queue, 'Suspender').click();
  await button(queue.getByRole('dialog'), 'Suspender').click();
  await expect(authors.getByText(/Tu cuenta está suspendida.*Motivo: Spam o estafa/)).toBeVisible();
  await page.goto('/app/notifications');
  await button(page, /^Revisamos tu reporte y tomamos medidas/).click();
  await expect(page.getByText('Cuenta suspendida')).toBeVisible();

  await queue.getByRole('radio', { name: 'Resueltos' }).click();
  await expect(postCard(queue, text)).toContainText('Diaconisa');
  await button(queue, 'Reactivar').click();
  await expect(button(authors, 'Comparte algo…')).toBeVisible();
  await button(queue, 'Restaurar').click();
  await expect(button(postCard(authors, text), 'Comentar: 0')).toBeVisible();
});
