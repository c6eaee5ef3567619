import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { computeFingerprint } from '../../rules/fingerprint';
import { BADGE_SIZE } from '../../ui/icon-badge';
import { Text } from '../../ui/text';
import { RADII, useTheme } from '../../ui/theme';

const AVATAR_TONES = ['primary', 'blue', 'amber', 'violet', 'red'] as const;

/** The first letter of a name, in a colour that stays the same for that name. */
export function ContactAvatar({ displayName }: { displayName: string }) {
  const tone = AVATAR_TONES[computeFingerprint(displayName) % AVATAR_TONES.length] ?? 'primary';
  const backgroundColor = useTheme().tones[tone].container;
  const [initial = ''] = splitGraphemes(displayName);

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <Text variant="rowTitle" tone={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
