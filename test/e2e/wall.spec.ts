import { postCalls } from '@salterio/core/contracts/wall';
import { POSTS_PAGE_SIZE } from '@salterio/core/rules/wall';
import { DAY_MS } from '@salterio/core/time';

import { expect, test } from '../support/browser';
import { button } from '../support/buttons';
import { comment, follow, publish, publishStory } from '../support/community';
import { chooseFile, postCard } from '../support/community-screen';
import { samplePhoto, sampleVideo } from '../support/media';
import { holdNext, loseNextAnswer } from '../support/network';
import { insertChurch } from '../support/people';
import { expectAccessible } from '../support/screen-faults';

test('a prayer gets a reaction and a comment, and its author is told @acceptance-07', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const prayer = 'Oremos por el retiro de jóvenes';
  await signUp({ displayName: 'Directora del coro' });
  await page.goto('/app/community');
  await expect(page.getByText('Tu muro está vacío')).toBeVisible();
  await button(page, 'Comparte algo…').click();
  await expect(page.getByText('Cualquier persona con cuenta')).toBeVisible();
  await page.getByRole('radio', { name: 'Oración' }).click();
  await page.getByLabel('Tu mensaje').fill(prayer);
  await button(page, 'Publicar').click();
  await expect(postCard(page, prayer)).toContainText('Oración');

  const second = await openDevice(await server.signUp({ displayName: 'Bajista' }));
  await second.goto('/app/community');
  await button(second, 'Encontrar a quién seguir').click();
  await second.getByRole('searchbox').fill('directora');
  await button(second, 'Seguir a Directora del coro').click();
  await button(second, 'Volver').click();
  await second.getByRole('checkbox', { name: 'Amén: 0' }).click();
  await second.getByRole('checkbox', { name: 'Orando: 0' }).click();
  await button(second, 'Comentar: 0').click();
  await second.getByLabel('Escribe un comentario').fill('Cuenta conmigo');
  await button(second, 'Enviar comentario').click();
  await expect(second.getByLabel('Escribe un comentario')).toHaveValue('');
  await expect(second.getByRole('dialog')).toContainText('Cuenta conmigo');

  await expect(page.getByRole('checkbox', { name: 'Orando: 1' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Amén: 0' })).toBeVisible();
  await expect(button(page, 'Comentar: 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Notificaciones: 3 sin leer').click();
  await expect(button(page, /^Bajista reaccionó a tu publicación/)).toBeVisible();
  await button(page, /^Bajista comentó tu publicación/).click();
  await expect(page.getByText('Cuenta conmigo')).toBeVisible();
  await button(page, 'Volver').click();
  await button(page, 'Volver').click();
  await expect(button(page, 'Notificaciones')).toBeVisible();
});

test('a draft outlives a failed upload, a lost answer and restarts, and is posted once', async ({
  page,
  signUp,
}) => {
  const author = await signUp();
  await page.goto('/app/compose?verseRef=Juan%203:16');
  await expect(page.getByText(/de tal manera amó Dios/)).toBeVisible();
  await page.getByLabel('Tu mensaje').fill('<b>Para hoy</b>');
  await chooseFile(page, 'Añadir foto', await samplePhoto());
  await expect(button(page, 'Quitar foto')).toBeVisible();

  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await loseNextAnswer(page, '**/posts');
  for (const stored of [0, 1]) {
    await button(page, 'Publicar').click();
    await expect(page.getByRole('alert')).toContainText('Tu borrador sigue guardado');
    expect((await author.call(postCalls.feed)).items).toHaveLength(stored);
    await page.reload();
    await expect(page.getByLabel('Tu mensaje')).toHaveValue('<b>Para hoy</b>');
  }
  await button(page, 'Publicar').click();
  const card = postCard(page, '<b>Para hoy</b>');
  await expect(card).toContainText('de tal manera amó Dios');
  await expect(card.getByRole('img')).toHaveJSProperty('naturalWidth', 640);
  expect((await author.call(postCalls.feed)).items).toHaveLength(1);

  await button(card, 'Más opciones').click();
  await button(page, 'Eliminar publicación').click();
  await button(page, 'Eliminar').click();
  await expect(page.getByText('Tu muro está vacío')).toBeVisible();
  await expect(button(page, 'Comparte algo…')).toBeVisible();
});

test('a reference changed after a lost answer is kept, and can be posted', async ({
  page,
  signUp,
}) => {
  const author = await signUp();
  await page.goto('/app/compose?verseRef=Juan%203:16');
  await loseNextAnswer(page, '**/posts');
  await button(page, 'Publicar').click();
  await expect(page.getByRole('alert')).toContainText('Tu borrador sigue guardado');

  await page.getByLabel('Cita bíblica').fill('sal 23:1');
  await button(page, /^(Publicar|Reintentar)$/).click();
  await expect(page.getByText('Tu primer intento sí se publicó')).toBeVisible();
  await button(page, 'Publicar').click();
  await expect(postCard(page, 'Salmos 23:1')).toBeVisible();
  expect((await author.call(postCalls.feed)).items).toHaveLength(2);
});

test('a reaction shows before the server answers, and mute and block can be undone', async ({
  page,
  server,
  signUp,
}) => {
  const friend = await server.signUp({ displayName: 'Tecladista' });
  await follow(await signUp(), friend);
  await publish(friend);
  await page.goto('/app/community');

  const held = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/reaction', (route) => resolve(() => route.abort()));
  });
  await page.getByRole('checkbox', { name: 'Amor: 0' }).click();
  await expect(page.getByRole('checkbox', { name: 'Amor: 1' })).toBeChecked();
  await held.then((fail) => fail());
  await expect(page.getByRole('checkbox', { name: 'Amor: 0' })).not.toBeChecked();

  await button(page, 'Más opciones').click();
  await button(page, /^Silenciar/).click();
  await expect(page.getByText('Tu muro está vacío')).toBeVisible();
  await page.goto(`/app/profile/${friend.user.id}`);
  await button(page, 'Opciones del perfil').click();
  await button(page, /^Bloquear/).click();
  await button(page, 'Bloquear').click();
  await expect(page.getByText('Bloqueaste a esta persona')).toBeVisible();

  await page.goto('/app/blocked');
  await button(page, 'Quitar silencio: Tecladista').click();
  await button(page, 'Desbloquear: Tecladista').click();
  await expect(page.getByText('No has silenciado ni bloqueado a nadie')).toBeVisible();
});

test('the feed goes on past its first page, and a comment can be deleted', async ({
  page,
  signUp,
}) => {
  const author = await signUp();
  await comment(author, await publish(author, { text: 'La primera de todas' }));
  for (let count = 0; count < POSTS_PAGE_SIZE; count++) await publish(author);
  await page.goto('/app/community');
  await page.getByRole('article').first().hover();
  const oldest = postCard(page, 'La primera de todas');
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(oldest).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();

  await button(oldest, 'Comentar: 1').click();
  await button(page, 'Opciones del comentario').click();
  await button(page, 'Eliminar comentario').click();
  await expect(page.getByText('Aún no hay comentarios')).toBeVisible();
});

test('a video story and a photo story play in turn, and are gone the next day', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const author = await signUp({ displayName: 'Baterista' });
  await page.goto('/app/community');
  await button(page, 'Nueva historia').click();
  await chooseFile(page, 'Elegir foto o video', await sampleVideo(), 'video/webm');
  await button(page, 'Publicar historia').click();
  await expect(button(page, /^Historias de Baterista/)).toBeVisible();
  await publishStory(author);

  const fan = await server.signUp();
  await follow(fan, author);
  const second = await openDevice(fan);
  await second.goto('/app/community');
  await button(second, 'Historias de Baterista, sin ver').click();
  await expect(second.getByRole('img', { name: 'Historia 2 de 2' })).toBeVisible();
  await expect(button(second, 'Historias de Baterista')).toBeVisible();

  server.clock.advance(DAY_MS);
  await second.goto(`/app/stories/${author.user.id}`);
  await expect(second.getByText('No hay historias que ver')).toBeVisible();
});

test('notifications stay marked as new for one visit, also when another arrives', async ({
  page,
  server,
  signUp,
}) => {
  const reader = await signUp();
  await follow(await server.signUp(), reader);
  await page.goto('/app/community');
  const marked = page.waitForResponse('**/notifications/read');
  await button(page, 'Notificaciones: 1 sin leer').click();
  await marked;
  const markSecond = await holdNext(page, '**/notifications/read', async () =>
    follow(await server.signUp(), reader),
  );
  await expect(page.getByText('Nueva · ')).toHaveCount(2);

  await button(page, 'Volver').click();
  await expect(page.getByText('Nueva · ')).toHaveCount(0);
  await markSecond();
  await button(page, 'Notificaciones').click();
  await expect(button(page, /empezó a seguirte/)).toHaveCount(2);
  await expect(page.getByText('Nueva · ')).toHaveCount(0);
});

test("joining a church brings its members' posts to the wall", async ({ page, server, signUp }) => {
  const church = await insertChurch(server.db);
  await publish(await server.signUp({ churchId: church.id }), { text: 'Bienvenidos' });
  await signUp();
  await page.goto('/app/community');
  await expect(page.getByText('Tu muro está vacío')).toBeVisible();
  await page.getByRole('tab', { name: 'Más' }).click();
  await button(page, /^Mi iglesia/).click();
  await page.getByLabel('Código de la iglesia').fill(church.joinCode);
  await button(page, 'Unirme').click();
  await button(page, 'Salir de la iglesia').waitFor();
  await button(page, 'Volver').click();
  await page.getByRole('tab', { name: 'Comunidad' }).click();
  await expect(postCard(page, 'Bienvenidos')).toBeVisible();
});
