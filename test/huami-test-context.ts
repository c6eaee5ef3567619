import { CHARACTERISTIC_UUIDS } from '../src/band/huami/characteristics';
import { buildOutboundAlert } from './build-outbound-alert';
import { createTestContext } from './create-test-context';

/** An unpaired context that records link operations and band events, and reaches the adapter. */
export function createHuamiContext(modelId, firmwareVersion?) {
  const context = createTestContext({ modelId });
  const { band, services } = context;
  band.firmwareVersion = firmwareVersion ?? band.firmwareVersion;
  const operations = [];
  const events = [];
  band.operations.subscribe((operation) => operations.push(operation));
  services.bandConnection.events.subscribe((event) => events.push(event));
  const getAdapter = () => services.bandConnection.adapter;
  const startAlert = (overrides = {}) => getAdapter().sendAlert(buildOutboundAlert(overrides));

  return Object.assign(context, {
    operations,
    events,
    getAdapter,
    startAlert,
    sendAlert: (overrides = {}) => context.awaitTask(startAlert(overrides)),
    listWrites: (name) =>
      operations.filter(
        ({ type, uuid }) => type === 'write' && uuid === CHARACTERISTIC_UUIDS[name],
      ),
    performInput: (input) => {
      band.performInput(input);
      return context.advanceClock();
    },
  });
}

/** `operations` and `events` start empty. */
export async function createPairedHuamiContext(modelId, { firmwareVersion, hasAuthKey } = {}) {
  const context = createHuamiContext(modelId, firmwareVersion);
  await context.pairBand({ hasAuthKey });
  context.operations.length = 0;
  context.events.length = 0;
  return context;
}
