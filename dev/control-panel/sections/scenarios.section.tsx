import { useState } from 'react';

import { Card } from '../../../src/ui/card';
import { Chip, ChipGroup } from '../../../src/ui/chip';
import { SearchField } from '../../../src/ui/search-field';
import { Text } from '../../../src/ui/text';
import { ALL_SCENARIOS } from '../../scenarios/all-scenarios';
import type { PanelSection } from '../panel-section';

const MAX_LISTED_COUNT = 30;

function ScenariosSection() {
  const [query, setQuery] = useState('');
  const matches = ALL_SCENARIOS.filter(({ name }) => name.includes(query.trim().toLowerCase()));

  return (
    <Card title="Open a prepared state">
      <SearchField label="Search scenarios" value={query} onChange={setQuery} />
      <ChipGroup>
        {matches.slice(0, MAX_LISTED_COUNT).map(({ name }) => (
          <Chip key={name} label={name} onPress={() => location.assign(`/?scenario=${name}`)} />
        ))}
      </ChipGroup>
      <Text variant="caption" tone="neutral">
        {`Showing ${Math.min(matches.length, MAX_LISTED_COUNT)} of ${matches.length}`}
      </Text>
    </Card>
  );
}

export const section: PanelSection = {
  title: 'Scenarios',
  sortIndex: 100,
  Component: ScenariosSection,
};
