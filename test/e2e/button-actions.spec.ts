import { expect, type Page, test } from '@playwright/test';

import { HttpTestServer } from '../http-test-server';
import { openDevPage } from './open-dev-page';

const server = new HttpTestServer();

test.afterEach(() => server.stopListening());

async function openMusicScreen(page: Page) {
  await page.getByRole('radio', { name: 'Remote' }).click();
  await page.getByRole('switch', { name: 'Open Music on the band' }).click();
}

test('a double press sends the typed body through the XMLHttpRequest adapter', async ({ page }) => {
  const body = ' {"door": "open"}\n';
  server.sendResponse = (response) =>
    response.writeHead(202, { 'Access-Control-Allow-Origin': '*' }).end();
  await server.startListening();
  const { phone, band } = await openDevPage(page, 'button-actions-empty');
  await phone.getByRole('button', { name: 'Double press' }).click();
  await phone.getByRole('button', { name: 'Web request' }).click();
  await phone.getByRole('textbox', { name: 'Address' }).fill(`${server.origin}/door`);
  await phone.getByRole('radio', { name: 'POST' }).click();
  await phone.getByRole('textbox', { name: 'Body' }).fill(body);
  await phone.getByRole('radio', { name: 'Text' }).click();
  await phone.getByRole('button', { name: 'Save' }).click();

  await openMusicScreen(page);
  await page.getByRole('button', { name: 'Double press' }).click();

  await expect(band).toContainText('OK 202');
  expect(server.requests).toMatchObject([{ method: 'POST', url: '/door', body }]);
});

test('a triple press opens the camera screen and saves a photo', async ({ page }) => {
  const { phone } = await openDevPage(page, 'button-actions-filled');

  await openMusicScreen(page);
  await page.getByRole('button', { name: 'Triple press' }).click();

  await expect(phone.getByText('Get ready')).toBeVisible();
  await expect(phone.getByText('Saved to your gallery')).toBeVisible();
});
