import { StyleSheet, View } from 'react-native';

import { Icon } from '../../src/ui/icon';
import { Text } from '../../src/ui/text';
import { RADII, SPACING, useTheme } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/touchable';
import type { PanelSection } from './panel-section';

interface SectionTabsProps {
  sections: PanelSection[];
  selectedSection: PanelSection | undefined;
  onSelect: (section: PanelSection) => void;
}

export function SectionTabs({ sections, selectedSection, onSelect }: SectionTabsProps) {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label="Simulator controls"
      style={[styles.tabs, { backgroundColor: colors.raised }]}
    >
      {sections.map((section) => {
        const isSelected = section === selectedSection;
        const color = isSelected ? colors.onPrimary : colors.mutedText;
        return (
          <Touchable
            key={section.title}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(section)}
            style={[styles.tab, isSelected && { backgroundColor: colors.primary }]}
          >
            <Icon name={section.icon} size={22} color={color} />
            <Text variant="label" style={{ color, fontSize: 12 }}>
              {section.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.card, padding: 6 },
  tab: {
    width: '16.66%',
    minWidth: 84,
    borderRadius: 18,
    paddingVertical: SPACING.smallGap,
    alignItems: 'center',
    gap: 2,
  },
});
