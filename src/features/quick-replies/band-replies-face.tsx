import { use } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { BandFaceContext } from '../../ui/band-illustration';
import { FONT_FAMILIES, HERO_THEME } from '../../ui/theme';

const VISIBLE_REPLY_COUNT = 4;

interface BandRepliesFaceProps {
  texts: readonly string[];
  /** The list scrolls to show this reply. */
  selectedIndex?: number;
}

/** The band's list of replies, for a BandIllustration. */
export function BandRepliesFace({ texts, selectedIndex = 0 }: BandRepliesFaceProps) {
  const { scale } = use(BandFaceContext);
  const { primary, onPrimary, raised, text: textColor } = HERO_THEME.colors;
  const startIndex = Math.max(0, selectedIndex - VISIBLE_REPLY_COUNT + 1);

  return texts.slice(startIndex, startIndex + VISIBLE_REPLY_COUNT).map((text, index) => {
    const isSelected = startIndex + index === selectedIndex;
    const color = isSelected ? onPrimary : textColor;
    return (
      <View key={index} style={[styles.reply, { backgroundColor: isSelected ? primary : raised }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={isSelected ? 2 : 1}
          style={[styles.text, { color, fontSize: 10 * scale }]}
        >
          {text}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  reply: { alignSelf: 'stretch', borderRadius: 12, marginVertical: 2, padding: 6 },
  text: { fontFamily: FONT_FAMILIES.bold, textAlign: 'center' },
});
