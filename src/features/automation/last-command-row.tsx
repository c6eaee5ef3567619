import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import { Row } from '../../ui/row';
import type { CommandStore } from './command-store';

export const LastCommandRow = observer(function LastCommandRow(props: {
  commandStore: CommandStore;
}) {
  const { lastResult } = props.commandStore;
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (!lastResult) {
    return (
      <Row
        icon="tray-arrow-down"
        tone="neutral"
        title={t('automation.lastCommand.none')}
        subtitle={t('automation.lastCommand.noneCaption')}
      />
    );
  }
  const { status, commandName, extraName, receivedAtMs } = lastResult;
  const tone = status === 'accepted' ? 'primary' : 'red';
  const command = commandName && t(`automation.commandNames.${commandName}`);
  const dayAndTime = formatters.formatDayAndTime(receivedAtMs);

  return (
    <Row
      icon={status === 'accepted' ? 'check' : 'alert-circle-outline'}
      tone={tone}
      title={t('automation.lastCommand.title', { dayAndTime })}
      subtitle={t(`automation.lastCommand.${status}`, { command, extraName })}
      subtitleTone={tone}
    />
  );
});
