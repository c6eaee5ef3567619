import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMAND_ACTION_SUFFIX } from '../../platform/broadcasts';
import type { Clipboard } from '../../platform/clipboard';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/chip';
import { Text } from '../../ui/text';
import { EVENT_ACTION_SUFFIX, EVENT_NAMES } from './automation-events';
import { COMMAND_NAMES, type CommandName } from './command';
import { buildExampleExtras } from './command-examples';
import { CopyableValue } from './copyable-value';

interface ExampleCardProps {
  clipboard: Clipboard;
  packageId: string;
}

export function CommandExamplesCard(props: ExampleCardProps & { token: string }) {
  const { clipboard, packageId, token } = props;
  const { t } = useTranslation();
  const [commandName, setCommandName] = useState<CommandName>('alert');
  const fields = [
    { label: t('automation.examples.action'), value: `${packageId}${COMMAND_ACTION_SUFFIX}` },
    { label: t('automation.examples.package'), value: packageId },
    ...Object.entries(buildExampleExtras(commandName, token, t)).map(([name, value]) => ({
      label: t('automation.examples.extra', { name }),
      value,
    })),
  ];

  return (
    <Card title={t('automation.examples.title')}>
      <ChoiceChips
        label={t('automation.examples.title')}
        options={COMMAND_NAMES.map((value) => ({
          value,
          label: t(`automation.commandNames.${value}`),
        }))}
        value={commandName}
        onChange={setCommandName}
      />
      <Text variant="caption" tone="neutral">
        {t('automation.examples.caption')}
      </Text>
      {fields.map((field) => (
        <CopyableValue key={field.label} clipboard={clipboard} {...field} />
      ))}
    </Card>
  );
}

export function EventExamplesCard({ clipboard, packageId }: ExampleCardProps) {
  const { t } = useTranslation();
  const fields = [
    { label: t('automation.examples.action'), value: `${packageId}${EVENT_ACTION_SUFFIX}` },
    ...EVENT_NAMES.map((value) => ({ label: t(`automation.events.names.${value}`), value })),
  ];

  return (
    <Card title={t('automation.events.listenTitle')}>
      <Text variant="caption" tone="neutral">
        {t('automation.events.listenCaption')}
      </Text>
      {fields.map((field) => (
        <CopyableValue key={field.label} clipboard={clipboard} {...field} />
      ))}
    </Card>
  );
}
