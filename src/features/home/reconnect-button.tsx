import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { Button } from '../../ui/button';

export const ReconnectButton = observer(function ReconnectButton(props: {
  bandConnection: BandConnection;
}) {
  const { state } = props.bandConnection;
  const { t } = useTranslation();

  return (
    <Button
      label={t('home.reconnect')}
      isLoading={state === 'connecting' || state === 'authenticating'}
      onPress={() => props.bandConnection.reconnect()}
    />
  );
});
