import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Text } from './text';
import { MIN_TOUCH_SIZE, RADII, TEXT_STYLES, useTheme } from './theme';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field whose card title already names it. */
  isLabelHidden?: boolean;
  helperText?: string;
  errorText?: string;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, helperText, errorText, trailing, style, ...inputProps } = props;
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.mutedText;
  const borderColor = errorText ? tones.red.foreground : idleBorderColor;
  const supportingText = errorText ?? helperText;

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text variant="label" tone="neutral" style={styles.text}>
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focusedFrame, { borderColor }]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        />
        {trailing}
      </View>
      {supportingText !== undefined && (
        <Text
          variant="caption"
          tone={errorText ? 'red' : 'neutral'}
          aria-live="polite"
          style={styles.text}
        >
          {supportingText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  text: { paddingHorizontal: 4 },
  frame: {
    borderWidth: 1,
    padding: 1,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
  },
  focusedFrame: { borderWidth: 2, padding: 0 },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
