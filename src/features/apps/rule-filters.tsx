import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import type { AppRule } from '../../rules/app-rule';
import { SECOND_MS } from '../../scheduler/durations';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/chip';
import { Row, RowGroup, ToggleRow } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import type { AppRulesStore } from '../notifications/app-rules-store';
import { RuleImpactCard, type RuleImpactProps } from './rule-impact-card';
import { RuleListSheet } from './rule-list-sheet';
import { RULE_LIST_NAMES, type RuleListName } from './rule-lists';

const INTERVAL_CHOICES_SECONDS = [0, 30, 60, 300, 900, 3_600];

/** The settings of an app's rule that decide which notifications alert. */
export function RuleFilters(props: RuleImpactProps & { appRulesStore: AppRulesStore }) {
  const { appRulesStore, rule } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [openListName, setOpenListName] = useState<RuleListName | null>(null);
  const updateRule = (changes: Partial<AppRule>) =>
    appRulesStore.updateRule(rule.packageId, changes);
  const intervalOptions = [...new Set([...INTERVAL_CHOICES_SECONDS, rule.minIntervalSeconds])].map(
    (value) => ({
      value,
      label: value === 0 ? t('apps.rule.noInterval') : formatters.formatDuration(value * SECOND_MS),
    }),
  );

  return (
    <>
      <SectionHeader title={t('apps.rule.filtersSection')} />
      <RowGroup>
        <ToggleRow
          title={t('apps.rule.muteGroups')}
          subtitle={t('apps.rule.vipHint')}
          isOn={rule.muteGroups}
          onChange={(muteGroups) => updateRule({ muteGroups })}
        />
        {RULE_LIST_NAMES.map((listName) => (
          <Row
            key={listName}
            title={t(`apps.lists.${listName}.title`)}
            subtitle={formatters.formatList(rule[listName]) || t('apps.lists.none')}
            maxLineCount={2}
            onPress={() => setOpenListName(listName)}
          />
        ))}
      </RowGroup>
      <RuleImpactCard {...props} />
      <SectionHeader title={t('apps.rule.quietSection')} />
      <RowGroup>
        <ToggleRow
          title={t('apps.rule.muteInDnd')}
          subtitle={t('apps.rule.vipHint')}
          isOn={rule.muteInDnd}
          onChange={(muteInDnd) => updateRule({ muteInDnd })}
        />
        <ToggleRow
          title={t('apps.rule.hideText')}
          subtitle={t('apps.rule.hideTextHint')}
          isOn={rule.hideText}
          onChange={(hideText) => updateRule({ hideText })}
        />
      </RowGroup>
      <Card title={t('apps.rule.minInterval')}>
        <Text variant="caption" tone="neutral">
          {t('apps.rule.minIntervalHint')}
        </Text>
        <ChoiceChips
          label={t('apps.rule.minInterval')}
          options={intervalOptions}
          value={rule.minIntervalSeconds}
          onChange={(minIntervalSeconds) => updateRule({ minIntervalSeconds })}
        />
      </Card>
      {openListName && (
        <RuleListSheet {...props} listName={openListName} onClose={() => setOpenListName(null)} />
      )}
    </>
  );
}
