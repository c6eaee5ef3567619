import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from '../../ui/haptics-context';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADII, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface IconTileProps {
  icon: IconName;
  /** Replaces `icon`. */
  image?: ReactNode;
  label: string;
  /** Leave undefined for a tile that performs an action. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shows the label, in a cell that is a quarter of its row. */
  hasCaption?: boolean;
  onPress: () => void;
}

export function IconTile(props: IconTileProps) {
  const { icon, image, label, isSelected, isDisabled, hasCaption, onPress } = props;
  const { colors } = useTheme();
  const haptics = useHaptics();
  const handlePress = () => {
    haptics.playFeedback('selection');
    onPress();
  };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.touchTarget, hasCaption && styles.cell]}
    >
      <View style={[styles.tile, { backgroundColor: isSelected ? colors.primary : colors.raised }]}>
        {image ?? (
          <Icon name={icon} size={22} color={isSelected ? colors.onPrimary : colors.text} />
        )}
      </View>
      {hasCaption && (
        <Text
          variant="caption"
          tone="neutral"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
          style={styles.caption}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { borderRadius: RADII.field, alignItems: 'center' },
  cell: { width: '25%', paddingVertical: 6, gap: 2 },
  caption: { maxWidth: '100%' },
  tile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
