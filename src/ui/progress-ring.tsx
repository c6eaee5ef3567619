import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type Tone, useTheme } from './theme';

interface ProgressRingProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  size?: number;
  tone?: Tone;
  children?: ReactNode;
}

export function ProgressRing(props: ProgressRingProps) {
  const { label, progress, size = 184, tone = 'primary', children } = props;
  const { colors, tones } = useTheme();
  const strokeWidth = size / 15;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.raised} />
        <Circle
          {...circle}
          stroke={tones[tone].foreground}
          strokeLinecap="round"
          strokeDasharray={[circumference * progress, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      {children}
    </View>
  );
}
