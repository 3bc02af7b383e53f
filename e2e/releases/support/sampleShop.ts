import assert from 'node:assert/strict';

import { runCommand, Terminal } from '@avdar/backoffice';
import { ApiClient } from '@avdar/dev/testing/apiClient';
import {
  createAddOperation,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import { generatePhone } from '@avdar/dev/testing/factories';
import {
  createPhoto,
  renderWithFfmpeg,
  SHOULD_SKIP_FFMPEG_TESTS,
  uploadMedia,
} from '@avdar/dev/testing/media';
import { TEST_ADDRESS } from '@avdar/dev/testing/orders';
import { createGuest, signIn } from '@avdar/dev/testing/signIn';
import { waitUntil } from '@avdar/dev/testing/waitUntil';
import { type Post, POST_BACKGROUND_COLORS } from '@avdar/domain';

import type { Installation } from './installation';
import { DEPLOYMENT_MANUAL } from './manual';
import { createSampleOrders, PRODUCT_ID } from './sampleOrders';
import type { ShopperTokens } from './shopSnapshot';

export const STAFF_USER_NAME = 'dulmaa';

async function importExamples({
  getDatabaseUrl,
  mediaDirectory,
  runScript,
}: Installation): Promise<void> {
  await runScript(`createuser --role=backoffice ${STAFF_USER_NAME}`);
  let output = '';
  const stream = { write: (text: string) => (output += text) };
  for (const [commandLine] of DEPLOYMENT_MANUAL.matchAll(
    /import-\S+ docs\/examples\/\S+/g,
  )) {
    const options = commandLine.startsWith('import-products')
      ? ['--media-directory', mediaDirectory]
      : [];
    const exitCode = await runCommand(
      [...commandLine.split(' '), ...options],
      new Terminal(stream, stream),
      () => getDatabaseUrl(STAFF_USER_NAME),
    );
    assert.equal(exitCode, 0, output);
  }
}

async function createSamplePosts(
  author: ApiClient,
  reader: ApiClient,
): Promise<void> {
  await author.post('/posts', {
    caption: 'Шинэ зурагт авлаа 🎉',
    bgColor: POST_BACKGROUND_COLORS.orange,
  });
  const files = [await createPhoto()];
  if (!SHOULD_SKIP_FFMPEG_TESTS)
    files.push(await renderWithFfmpeg('-f lavfi -i testsrc2=s=36x64:r=5:d=1'));
  const media = await Promise.all(
    files.map(async file => (await uploadMedia(author, file)).body),
  );
  const { id } = (
    await author.post<Post>('/posts', {
      media,
      caption: "Зочны өрөө\n'Avdar' <3",
    })
  ).body;
  await waitUntil(
    `post ${id} is ready`,
    async () =>
      (await author.get<Post>(`/posts/${id}`)).body.status === 'ready',
  );
  await reader.put(`/posts/${id}/like`);
  await reader.post(`/posts/${id}/reports`, { reason: 'other' });
}

/** Creates every kind of record on a running server. */
export async function populateShop(
  installation: Installation,
  baseUrl: string,
): Promise<ShopperTokens> {
  await importExamples(installation);
  const api = new ApiClient(baseUrl);
  const { sms } = installation;
  const guest = await createGuest(api);
  const customer = await signIn(await createGuest(api), sms, generatePhone());

  await customer.patch('/me', { displayName: 'Сувд', language: 'mn' });
  await customer.post('/addresses', { ...TEST_ADDRESS, label: 'Гэр' });
  await createSampleOrders(installation, { customer, guest });
  await sendCartOperations(guest, createAddOperation(PRODUCT_ID, 2));
  await customer.put(`/wishlist/${PRODUCT_ID}`);
  await customer.post(`/products/${PRODUCT_ID}/reviews`, {
    stars: 4,
    text: 'Дүрс нь тод.',
  });
  await createSamplePosts(await signIn(api, sms, generatePhone()), customer);
  await api.post('/auth/request-code', { phone: generatePhone() });

  await waitUntil('the catalog has indexed the last change', async () => {
    const { body } = await api.get<{ ratingCount: number }>(
      `/products/${PRODUCT_ID}`,
    );
    return body.ratingCount === 1;
  });
  return { customer: customer.token, guest: guest.token };
}
