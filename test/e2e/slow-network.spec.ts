import { storyCalls } from '@salterio/core/contracts/stories';
import { commentCalls, postCalls } from '@salterio/core/contracts/wall';
import { DAY_MS, MINUTE_MS } from '@salterio/core/time';

import { expect, test } from '../support/browser';
import { button } from '../support/buttons';
import { comment, publish, publishStory } from '../support/community';
import { chooseFile, postCard } from '../support/community-screen';
import { samplePhoto } from '../support/media';
import { holdNext, loseNextAnswer } from '../support/network';

test('a photo that is taken out during its upload is not posted', async ({ page, signUp }) => {
  const author = await signUp();
  await page.goto('/app/compose');
  await page.getByLabel('Tu mensaje').fill('El ensayo de hoy');
  await chooseFile(page, 'Añadir foto', await samplePhoto());
  const release = await holdNext(page, '**/media', () => button(page, 'Publicar').click());
  await button(page, 'Quitar foto').click();
  await release();

  await button(page, 'Publicar').click();
  await expect(postCard(page, 'El ensayo de hoy')).toBeVisible();
  expect((await author.call(postCalls.feed)).items).toMatchObject([{ imageUrl: null }]);
});

test('a story that is discarded during its upload is not published', async ({ page, signUp }) => {
  const author = await signUp();
  const send = () => button(page, 'Publicar historia').click();
  await page.goto('/app/community');
  await button(page, 'Nueva historia').click();
  await chooseFile(page, 'Elegir foto o video', await samplePhoto());
  const release = await holdNext(page, '**/media', send);
  await page.goBack();
  await button(page, 'Nueva historia').click();
  await button(page, /^Descartar/).click();
  await release();

  await chooseFile(page, 'Elegir foto o video', await samplePhoto());
  await send();
  await expect(button(page, /^Historias de/)).toBeVisible();
  expect((await author.call(storyCalls.list)).items).toHaveLength(1);
});

test('a story ends on time without the server', async ({ page, signUp }) => {
  await publishStory(await signUp());
  await page.clock.install();
  await page.goto('/app/community');
  await expect(button(page, /^Historias de/)).toBeVisible();
  await page.context().setOffline(true);
  await page.clock.fastForward(DAY_MS + MINUTE_MS);
  await expect(button(page, /^Historias de/)).toBeHidden();
});

test('deleting what another device has deleted succeeds', async ({ page, signUp }) => {
  const author = await signUp();
  const post = await publish(author);
  const remark = await comment(author, post);
  await page.goto('/app/community');
  await button(page, 'Comentar: 1').click();
  await button(page, 'Opciones del comentario').click();
  await author.call(commentCalls.remove, { params: remark });
  await button(page, 'Eliminar comentario').click();
  await expect(page.getByText('Aún no hay comentarios')).toBeVisible();

  await page.reload();
  await button(page, 'Más opciones').click();
  await author.call(postCalls.remove, { params: post });
  await button(page, 'Eliminar publicación').click();
  await button(page, 'Eliminar').click();
  await expect(page.getByText('Tu muro está vacío')).toBeVisible();
});

test('a deleted account leaves the device although the answer was lost', async ({
  page,
  signUp,
}) => {
  const { user } = await signUp();
  await page.goto('/app/delete-account');
  await button(page, 'Eliminar mi cuenta').click();
  await loseNextAnswer(page, '**/me', 'DELETE');
  await button(page, 'Eliminar para siempre').click();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.authSubject);
});
