import type { GattLink } from '../../../platform/bluetooth';
import { DEFAULT_MTU, PREFERRED_MTU } from '../../gatt-profile';
import { negotiateMtu } from '../../gatt-requests';
import type { Huami2021Transport } from '../../huami-2021/huami-2021-transport';
import { LINK_CODEC, PING_RESPONSE } from '../codecs/link-codec';
import type { ServiceChannel } from '../service-channel';

/** Negotiates the MTU and answers the band's pings. */
export class LinkService {
  mtu = DEFAULT_MTU;

  constructor(
    channel: ServiceChannel,
    private readonly transport: Huami2021Transport,
    private readonly link: GattLink,
  ) {
    channel.subscribe(LINK_CODEC, ({ type }) => {
      if (type === 'ping') channel.sendResponse(LINK_CODEC, PING_RESPONSE);
    });
  }

  async raiseMtu(): Promise<void> {
    this.mtu = await negotiateMtu(this.link, PREFERRED_MTU);
    this.transport.setMtu(this.mtu);
  }
}
