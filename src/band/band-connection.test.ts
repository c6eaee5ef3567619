import { reaction } from 'mobx';

import { createPairedContext, createTestContext } from '../../test/create-test-context';
import { HOUR_MS, MINUTE_MS } from '../scheduler/durations';

test('pairing passes through connecting and authenticating to connected', async () => {
  const context = createTestContext();
  const states = [];
  reaction(
    () => context.services.bandConnection.state,
    (state) => states.push(state),
  );

  await context.pairBand();

  expect(states).toEqual(['connecting', 'authenticating', 'connected']);
});

test('the auth key is not written to the record storage', async () => {
  const { platform } = await createPairedContext();

  const storedTexts = [...platform.keyValueStorage.stores.values()].flatMap((store) => [
    ...store.values(),
  ]);

  expect(storedTexts.join()).not.toContain([...platform.secureStorage.secrets.values()][0]);
});

test('a refused key change keeps the previous band connected', async () => {
  const context = await createPairedContext();
  const { bandConnection } = context.services;
  const request = { ...bandConnection.band, authKey: new Uint8Array(16) };

  await context.awaitTask(bandConnection.pairBand(request)).catch(() => undefined);
  await context.advanceClock();

  expect(bandConnection.state).toBe('connected');
});

test('a band that does not answer the handshake fails with timeout', async () => {
  const context = createTestContext();
  context.band.faults.isUnresponsive = true;

  await expect(context.pairBand()).rejects.toMatchObject({ code: 'timeout' });
});

test('pairing succeeds when a bonding dialog holds the first operation for 30 s', async () => {
  const context = createTestContext({ modelId: 'smart-band-8' });
  context.band.faults.operationDelayMs = 30_000;
  context.band.startTimer(1_000, () => (context.band.faults.operationDelayMs = 0));

  await context.pairBand();

  expect(context.services.bandConnection.state).toBe('connected');
});

test('a GATT band that stays out of range costs no timer', async () => {
  const context = await createPairedContext();
  context.band.setInRange(false);

  await context.advanceClock(20 * MINUTE_MS);

  expect(context.platform.clock.appTimerCount).toBe(0);
});

test('a GATT band reconnects as soon as it is back in range', async () => {
  const context = await createPairedContext();
  context.band.setInRange(false);
  await context.advanceClock(HOUR_MS);

  context.band.setInRange(true);
  await context.advanceClock();

  expect(context.services.bandConnection.state).toBe('connected');
});

test('turning Bluetooth on reconnects', async () => {
  const context = await createPairedContext();
  context.platform.bluetooth.setEnabled(false);
  await context.advanceClock(HOUR_MS);

  context.platform.bluetooth.setEnabled(true);
  await context.advanceClock();

  expect(context.services.bandConnection.state).toBe('connected');
});

test('hours with Bluetooth off do not lengthen the backoff that follows', async () => {
  const context = await createPairedContext({ modelId: 'smart-band-10' });
  context.platform.bluetooth.setEnabled(false);
  await context.advanceClock(8 * HOUR_MS);
  context.band.setInRange(false);
  context.platform.bluetooth.setEnabled(true);
  await context.advanceClock(3_000);

  context.band.setInRange(true);
  await context.advanceClock(1_000);

  expect(context.services.bandConnection.state).toBe('connected');
});

test('a disconnection by the owner lasts across a restart', async () => {
  const context = await createPairedContext();

  context.services.bandConnection.disconnect();
  await context.restartProcess();
  await context.advanceClock(HOUR_MS);

  expect(context.band.isConnected).toBe(false);
});

test('a refused key is not tried again', async () => {
  const context = await createPairedContext();
  context.band.authKey = new Uint8Array(16);
  context.band.dropLink();
  await context.advanceClock(MINUTE_MS);
  const operations = [];
  context.band.operations.subscribe((operation) => operations.push(operation));

  await context.advanceClock(HOUR_MS);

  expect(operations).toEqual([]);
});

test('a key that secure storage has lost is reported as key-required', async () => {
  const context = await createPairedContext();
  context.platform.secureStorage.secrets.clear();

  await context.restartProcess();

  expect(context.services.bandConnection.errorCode).toBe('key-required');
});

test('forgetBand deletes the auth key', async () => {
  const context = await createPairedContext();
  const { authKeyRef } = context.services.bandConnection.band;

  await context.services.bandConnection.forgetBand();

  expect(context.platform.secureStorage.secrets.has(authKeyRef)).toBe(false);
});

test('the foreground service runs while a band is paired directly', async () => {
  const { platform } = await createPairedContext();

  expect(platform.foregroundService.notice).toMatchObject({
    title: 'Mi Band 5',
    body: 'Connected',
  });
});

test('the band gets the time again at a daylight-saving change', async () => {
  const context = await createPairedContext({ startTime: '2027-03-28T01:50:00+01:00' });

  await context.advanceClock(10 * MINUTE_MS);

  expect(context.band.state.utcOffsetMinutes).toBe(120);
});
