import { createContext, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { BandModel } from '../band/band-models';

const BASE_WIDTH = 96;

/** Lets the content of the band's screen match the illustration's size and display. */
export const BandFaceContext = createContext({ scale: 1, isMonochrome: false });

interface BandIllustrationProps {
  /** Null draws a generic band. */
  model: BandModel | null;
  width?: number;
  /** The content of the band's screen: one of the components in `band-faces`. */
  children?: ReactNode;
}

function getBodyAspectRatio(model: BandModel | null): number {
  if (!model || model.screen.isMonochrome) return 1.95;
  const { shape, widthPixels, heightPixels } = model.screen;
  return shape === 'rectangle' ? 1.7 : 1.55 + (0.15 * heightPixels) / widthPixels;
}

/** The band in its model's shape. The strap stretches to the height of the parent. */
export function BandIllustration({ model, width = BASE_WIDTH, children }: BandIllustrationProps) {
  const gradientId = useId();
  const scale = width / BASE_WIDTH;
  const isMonochrome = model?.screen.isMonochrome ?? false;
  const height = width * getBodyAspectRatio(model);
  const radius = model?.screen.shape === 'rectangle' ? width * 0.26 : width / 2;
  const rimWidth = 3 * scale;
  const faceStyle = {
    paddingHorizontal: 9 * scale,
    paddingTop: 16 * scale,
    paddingBottom: (isMonochrome ? 46 : 16) * scale,
  };

  return (
    <View aria-hidden style={[styles.container, { width, minHeight: height + 24 * scale }]}>
      <View style={[styles.strap, { width: width * 0.72 }]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={`${gradientId}-strap`} x1={0} y1={0} x2={1} y2={0}>
              <Stop offset={0} stopColor="#1A2421" />
              <Stop offset={0.5} stopColor="#38473F" />
              <Stop offset={1} stopColor="#1A2421" />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId}-strap)`} />
        </Svg>
      </View>
      <View style={[styles.body, { width, height, borderRadius: radius }]}>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={`${gradientId}-rim`} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor="#B4C4BD" />
              <Stop offset={0.5} stopColor="#3A4541" />
              <Stop offset={1} stopColor="#84938D" />
            </LinearGradient>
          </Defs>
          <Rect
            transform={`translate(${rimWidth / 2} ${rimWidth / 2})`}
            width={width - rimWidth}
            height={height - rimWidth}
            rx={radius - rimWidth / 2}
            fill="#000000"
            stroke={`url(#${gradientId}-rim)`}
            strokeWidth={rimWidth}
          />
          {isMonochrome && (
            <Circle
              cx={width / 2}
              cy={height - 30 * scale}
              r={11 * scale}
              stroke="#55635D"
              strokeWidth={1.5 * scale}
            />
          )}
        </Svg>
        <View style={[styles.face, faceStyle]}>
          <BandFaceContext value={{ scale, isMonochrome }}>{children}</BandFaceContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  strap: { position: 'absolute', top: 0, bottom: 0 },
  body: { boxShadow: '0 10px 22px rgba(0, 0, 0, 0.45)' },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
