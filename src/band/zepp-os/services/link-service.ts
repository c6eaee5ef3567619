import type { GattLink } from '../../../platform/bluetooth';
import type { Huami2021Transport } from '../../huami-2021/huami-2021-transport';
import { DEFAULT_MTU, PREFERRED_MTU } from '../../huami-common/gatt-profile';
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

  async negotiateMtu(): Promise<void> {
    this.mtu = await this.link.requestMtu(PREFERRED_MTU);
    this.transport.setMtu(this.mtu);
  }
}
