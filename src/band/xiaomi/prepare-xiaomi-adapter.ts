import type { GattLink, RfcommLink } from '../../platform/bluetooth';
import type { BandAdapterFactory } from '../band-adapter';
import { createGattDriver, createRfcommDriver } from './transports/select-transport';
import { XiaomiAdapter } from './xiaomi-adapter';

export const prepareXiaomiGattAdapter: BandAdapterFactory<GattLink> = (context) => (link) =>
  new XiaomiAdapter(createGattDriver(link), context);

export const prepareXiaomiRfcommAdapter: BandAdapterFactory<RfcommLink> = (context) => (link) =>
  new XiaomiAdapter(createRfcommDriver(link), context);
