import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Clipboard } from '../../platform/clipboard';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmSheet } from '../../ui/sheet';
import { CopyableValue } from './copyable-value';

interface TokenCardProps {
  clipboard: Clipboard;
  token: string;
  onRegenerate: () => void;
}

export function TokenCard({ clipboard, token, onRegenerate }: TokenCardProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmRegeneration = () => {
    setIsConfirming(false);
    onRegenerate();
  };

  return (
    <Card>
      <CopyableValue clipboard={clipboard} label={t('automation.token.label')} value={token} />
      <Button
        label={t('automation.token.regenerate')}
        icon="refresh"
        variant="tonal"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('automation.token.confirmTitle')}
        message={t('automation.token.confirmMessage')}
        confirmLabel={t('automation.token.confirm')}
        isDestructive
        onConfirm={confirmRegeneration}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
