import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InstalledApps } from '../../platform/installed-apps';
import type { AppRule } from '../../rules/app-rule';
import { AppIcon } from '../../ui/app-icon';
import { Banner } from '../../ui/banner';
import { Row, RowGroup } from '../../ui/row';
import { SearchField } from '../../ui/search-field';
import { buildAppListRows } from '../apps/app-list-rows';

// A sheet does not virtualise its content.
const MAX_VISIBLE_APP_COUNT = 30;

interface AppPickerProps {
  installedApps: InstalledApps;
  rules: readonly AppRule[];
  onSelect: (rule: AppRule) => void;
}

export function AppPicker({ installedApps, rules, onSelect }: AppPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  if (rules.length === 0) return <Banner message={t('profiles.apps.none')} />;
  const rulesByPackageId = new Map(rules.map((rule) => [rule.packageId, rule]));
  const matches = buildAppListRows(rules, query).flatMap(
    ({ key }) => rulesByPackageId.get(key) ?? [],
  );
  const hiddenCount = matches.length - MAX_VISIBLE_APP_COUNT;

  return (
    <>
      <SearchField label={t('profiles.apps.search')} value={query} onChange={setQuery} />
      <RowGroup>
        {matches.slice(0, MAX_VISIBLE_APP_COUNT).map((rule) => (
          <Row
            key={rule.packageId}
            leading={<AppIcon installedApps={installedApps} packageId={rule.packageId} />}
            title={rule.label}
            subtitle={t(rule.isEnabled ? 'profiles.apps.usuallyOn' : 'profiles.apps.usuallyOff')}
            maxLineCount={2}
            onPress={() => onSelect(rule)}
          />
        ))}
      </RowGroup>
      {matches.length === 0 && <Banner tone="neutral" message={t('profiles.apps.noMatch')} />}
      {hiddenCount > 0 && (
        <Banner tone="neutral" message={t('profiles.apps.more', { count: hiddenCount })} />
      )}
    </>
  );
}
