import { equalBytes } from '@noble/ciphers/utils.js';
import fc from 'fast-check';
import { strToU8 } from 'fflate';

import {
  buildXiaomiArchive,
  buildXiaomiFirmware,
  buildXiaomiWatchface,
} from '../../../../dev/band-simulator/xiaomi/sample-files';
import { UploadCommands } from '../../../../dev/band-simulator/xiaomi/upload-commands';
import { createMemoryFile } from '../../../../dev/fake-platform/fake-files';
import { connectXiaomiSession, TRANSPORT_NAMES } from '../../../../test/xiaomi-test-session';
import { inspectXiaomiFile } from '../inspect-xiaomi-file';

const PROPERTY_OPTIONS = { seed: 22, numRuns: 15 };

async function createUpload(
  transportName,
  buildFile = (modelId) => buildXiaomiWatchface(modelId, { sizeBytes: 13_000 }),
) {
  const session = await connectXiaomiSession(transportName);
  const { model, state } = session.band;
  const bytes = buildFile(model.id);
  const { payload } = await inspectXiaomiFile(createMemoryFile('upload.bin', bytes), { model });
  const control = { isCancelled: jest.fn(), onProgress: jest.fn(), onCommitStart: jest.fn() };
  return {
    session,
    state,
    control,
    uploadFile: () => session.awaitTask(session.adapter.uploadFile(payload, control)),
    /** For each installed file, whether it has exactly the uploaded bytes. */
    compareInstalledFiles: () => state.installedFiles.map((file) => equalBytes(file.bytes, bytes)),
  };
}

async function listOperationIndexes(transportName) {
  const { session, uploadFile } = await createUpload(transportName);
  await uploadFile();
  return [...session.operations.keys()];
}

/** Makes the band run `handlePart` in place of its own handling of the next upload part. */
function replaceNextPartHandling(handlePart) {
  jest.spyOn(UploadCommands.prototype, 'handlePart').mockImplementationOnce(function () {
    handlePart(this.context);
  });
}

afterEach(() => jest.restoreAllMocks());

describe.each(TRANSPORT_NAMES)('%s', (transportName) => {
  test('the band ends with exactly the bytes of a watchface of any size', async () => {
    const property = fc.asyncProperty(fc.integer({ min: 176, max: 20_000 }), async (sizeBytes) => {
      const upload = await createUpload(transportName, (id) =>
        buildXiaomiWatchface(id, { sizeBytes }),
      );

      await upload.uploadFile();

      expect(upload.compareInstalledFiles()).toEqual([true]);
      expect(upload.state.protocolViolations).toEqual([]);
    });
    // These put the end of a part before, inside and after the CRC-32.
    const examples = [2018, 2020, 2022, 4064, 4066, 4068, 4070].map((sizeBytes) => [sizeBytes]);
    await fc.assert(property, { ...PROPERTY_OPTIONS, examples });
  });

  test('a cancellation at any step before the commit installs nothing', async () => {
    for (const operationIndex of await listOperationIndexes(transportName)) {
      const { session, state, control, uploadFile, compareInstalledFiles } =
        await createUpload(transportName);
      session.runAtOperation(operationIndex, () => control.isCancelled.mockReturnValue(true));

      const errorCode = await uploadFile().catch((error) => error.code);

      const isCommitted = control.onCommitStart.mock.calls.length > 0;
      const expected = isCommitted ? [undefined, [true]] : ['cancelled', []];
      expect([errorCode, compareInstalledFiles()]).toEqual(expected);
      expect(state.protocolViolations).toEqual([]);
    }
  });

  test('a retry after a disconnection at any step leaves exactly one intact file', async () => {
    for (const operationIndex of await listOperationIndexes(transportName)) {
      const { session, state, uploadFile, compareInstalledFiles } =
        await createUpload(transportName);
      session.runAtOperation(operationIndex, () => session.band.dropLink());

      const errorCode = await uploadFile().catch((error) => error.code);
      await session.connect();
      const retryErrorCode = await uploadFile().catch((error) => error.code);

      expect([undefined, 'disconnected']).toContain(errorCode);
      expect([undefined, 'already-installed']).toContain(retryErrorCode);
      expect(compareInstalledFiles()).toEqual([true]);
      expect(state.protocolViolations).toEqual([]);
    }
  });
});

describe.each(['SPP v1', 'SPP v2'])('firmware on %s', (transportName) => {
  let upload;

  beforeEach(async () => {
    upload = await createUpload(transportName, (id) =>
      buildXiaomiFirmware(id, { version: '5.0.1' }),
    );
  });

  test('arrives with exactly the bytes of the file', async () => {
    await upload.uploadFile();

    expect(upload.compareInstalledFiles()).toEqual([true]);
  });

  test('is the reported version after the reboot', async () => {
    const { session } = upload;
    await upload.uploadFile();
    await session.clock.advanceTime(10_000);

    await session.authenticate();
    await session.awaitTask(session.adapter.initialize());

    expect(session.events).toContainEqual(expect.objectContaining({ firmwareVersion: '5.0.1' }));
  });

  test('causes no reboot when it is cancelled just before the last part', async () => {
    const { control, state } = upload;
    control.onProgress.mockImplementation((byteCount) =>
      control.isCancelled.mockReturnValue(byteCount > 996_000),
    );

    await expect(upload.uploadFile()).rejects.toMatchObject({ code: 'cancelled' });
    expect(state).toMatchObject({ rebootCount: 0, installedFiles: [] });
  });
});

describe.each(['SPP v1', 'SPP v2'])('interrupted firmware on %s', (transportName) => {
  // The inspector would refuse so small a package, but it keeps the number of steps low.
  const bytes = buildXiaomiArchive({
    'ota.json': strToU8('{"sw_version":"5.0.1"}'),
    'vela_ap.bin': new Uint8Array(13_000),
  });
  const file = createMemoryFile('firmware.zip', bytes);
  const payload = { kind: 'firmware', typeCode: 32, version: '5.0.1', file };

  async function countOperationsBeforeCommit() {
    const { session, control } = await createUpload(transportName);
    let operationCount = 0;
    control.onCommitStart.mockImplementation(() => (operationCount = session.operations.length));
    await session.awaitTask(session.adapter.uploadFile(payload, control));
    return operationCount;
  }

  test.each([
    {
      expected: 'cancelled',
      interruptUpload: ({ control }) => control.isCancelled.mockReturnValue(true),
    },
    { expected: 'disconnected', interruptUpload: ({ session }) => session.band.dropLink() },
  ])('is not installed if $expected at any step before the commit', async (row) => {
    const operationCount = await countOperationsBeforeCommit();
    expect(operationCount).toBeGreaterThan(3);

    for (let operationIndex = 0; operationIndex < operationCount; operationIndex += 1) {
      const upload = await createUpload(transportName);
      const { session, control, state } = upload;
      session.runAtOperation(operationIndex, () => row.interruptUpload(upload));

      const task = session.awaitTask(session.adapter.uploadFile(payload, control));

      await expect(task).rejects.toMatchObject({ code: row.expected });
      expect(state).toMatchObject({ installedFiles: [], rebootCount: 0 });
    }
  });
});

test('firmware that is not newer is refused', async () => {
  const upload = await createUpload('SPP v2', (id) =>
    buildXiaomiFirmware(id, { version: '1.0.0' }),
  );

  await expect(upload.uploadFile()).rejects.toMatchObject({ code: 'version-not-newer' });
});

test('the connection priority is high during an upload and balanced after it', async () => {
  const { session, control, uploadFile } = await createUpload('BLE v2');
  control.onCommitStart.mockImplementation(() => session.band.link.priority);

  await uploadFile();

  expect(control.onCommitStart).toHaveReturnedWith('high');
  expect(session.band.link.priority).toBe('balanced');
});

test('progress counts the acknowledged bytes of the file', async () => {
  const { control, uploadFile } = await createUpload('SPP v2');

  await uploadFile();

  expect(control.onProgress.mock.calls.flat()).toEqual([4068, 8158, 12_248, 13_000]);
});

test('v2 keeps two parts in flight', async () => {
  const { session, uploadFile } = await createUpload('SPP v2');
  const isPart = ({ bytes }) => bytes.length > 4_000;
  session.band.operations.subscribe((operation) => {
    if (isPart(operation)) session.band.faults.transformFrame = () => [];
  });
  session.band.startTimer(1_000, () => session.band.dropLink());

  await expect(uploadFile()).rejects.toThrow();

  expect(session.operations.filter(isPart)).toHaveLength(2);
});

test('an abort by the band withholds the last part', async () => {
  const { control, uploadFile } = await createUpload('BLE v1');
  replaceNextPartHandling(({ sendMessage }) => sendMessage('22/1'));

  await expect(uploadFile()).rejects.toMatchObject({ code: 'refused' });
  expect(control.onCommitStart).not.toHaveBeenCalled();
});

test('a watchface that the band installs without a report is found in its list', async () => {
  const { control, uploadFile } = await createUpload('SPP v2');
  control.onCommitStart.mockImplementation(() =>
    replaceNextPartHandling(({ memory }) => memory.watchfaceIds.add('266240005')),
  );

  await expect(uploadFile()).resolves.toBeUndefined();
});

describe('when the band fails to verify the file once', () => {
  let upload;

  beforeEach(async () => {
    upload = await createUpload('BLE v1');
    upload.control.onCommitStart.mockImplementation(() =>
      replaceNextPartHandling(({ sendMessage }) => sendMessage('4/5', [7, [[2, 0]]])),
    );
  });

  test('a whole upload rejects with verification-failed', async () => {
    await expect(upload.uploadFile()).rejects.toMatchObject({ code: 'verification-failed' });
  });

  test('a resumed upload is repeated', async () => {
    upload.control.onProgress.mockImplementationOnce(() => upload.session.band.dropLink());
    await expect(upload.uploadFile()).rejects.toThrow();
    await upload.session.connect();

    await upload.uploadFile();

    expect(upload.compareInstalledFiles()).toEqual([true]);
  });
});
