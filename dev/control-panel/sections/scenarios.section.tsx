import { useState } from 'react';

import { Button } from '../../../src/ui/button';
import { Card } from '../../../src/ui/card';
import { Chip, ChipGroup } from '../../../src/ui/chip';
import { SearchField } from '../../../src/ui/search-field';
import { Text } from '../../../src/ui/text';
import { ALL_SCENARIOS } from '../../scenarios/all-scenarios';
import type { PanelSection } from '../panel-section';

const SCENARIO_NAMES = ALL_SCENARIOS.map(({ name }) => name).sort();
const NAME_PREFIXES = [...new Set(SCENARIO_NAMES.map((name) => name.replace(/-.*/, '')))];

function ScenariosSection() {
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase().replaceAll(' ', '-');
  const matchingNames = SCENARIO_NAMES.filter((name) => name.includes(searchText));
  const prefixChips = NAME_PREFIXES.map((prefix) => (
    <Chip key={prefix} label={prefix} onPress={() => setQuery(`${prefix}-`)} />
  ));
  const scenarioChips = matchingNames.map((name) => (
    <Chip
      key={name}
      icon="play"
      label={name}
      onPress={() => location.assign(`/?scenario=${name}`)}
    />
  ));

  return (
    <>
      <Card title="Open a prepared state">
        <SearchField
          label={`Search ${SCENARIO_NAMES.length} scenarios`}
          value={query}
          onChange={setQuery}
        />
        <ChipGroup>{searchText === '' ? prefixChips : scenarioChips}</ChipGroup>
        {matchingNames.length === 0 && <Text tone="neutral">No scenario has that name.</Text>}
      </Card>
      <Button
        label="Start from a fresh install"
        icon="restart"
        variant="tonal"
        onPress={() => location.assign('/')}
      />
    </>
  );
}

export const section: PanelSection = {
  title: 'Scenarios',
  icon: 'view-grid-outline',
  sortIndex: 100,
  Component: ScenariosSection,
};
