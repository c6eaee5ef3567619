import { observer } from 'mobx-react-lite';

import type { BandConnection } from '../../band/band-connection';
import { BandClockFace, BandIconFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';

interface BandStatusIllustrationProps {
  bandConnection: BandConnection;
  width?: number;
}

/** The paired band, showing the time while it is connected and a Bluetooth icon otherwise. */
export const BandStatusIllustration = observer(function BandStatusIllustration(
  props: BandStatusIllustrationProps,
) {
  const { model, state } = props.bandConnection;
  const icon = state === 'disconnected' ? 'bluetooth-off' : 'bluetooth-connect';

  return (
    <BandIllustration model={model} width={props.width}>
      {state === 'connected' ? <BandClockFace /> : <BandIconFace icon={icon} />}
    </BandIllustration>
  );
});
