import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import { spotlightColors } from '@/constants/theme';

const { lamp, warmBeam, coolBeam, silhouette } = spotlightColors;

/** Fills its parent. A short parent crops the top of the beams and keeps the microphone. */
export function Spotlight(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 450" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id="coolBeam" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={coolBeam} stopOpacity={0.52} />
            <Stop offset="1" stopColor={coolBeam} stopOpacity={0.02} />
          </LinearGradient>
          <LinearGradient id="warmBeam" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={lamp} stopOpacity={0.04} />
            <Stop offset="0.18" stopColor={lamp} stopOpacity={0.5} />
            <Stop offset="0.45" stopColor={warmBeam} stopOpacity={0.32} />
            <Stop offset="1" stopColor={warmBeam} stopOpacity={0.08} />
          </LinearGradient>
          <RadialGradient id="floor">
            <Stop offset="0" stopColor={lamp} stopOpacity={0.85} />
            <Stop offset="0.65" stopColor={warmBeam} stopOpacity={0.45} />
            <Stop offset="1" stopColor={warmBeam} stopOpacity={0.14} />
          </RadialGradient>
        </Defs>
        <Path d="M0 134L330 420H88L0 210Z" fill="url(#coolBeam)" />
        <Path d="M254 0H286L345 420H85Z" fill="url(#warmBeam)" />
        <Ellipse cx={215} cy={420} rx={130} ry={26} fill="url(#floor)" />
        <G stroke={silhouette} strokeLinecap="round" fill="none">
          <Path d="M197 241L224 270" strokeWidth={10} />
          <Path d="M215 262V340" strokeWidth={5} />
          <Path d="M215 340V416" strokeWidth={8} />
          <Path d="M226 273C246 300 220 330 222 365S250 422 300 417" strokeWidth={2} />
        </G>
        <Circle cx={194} cy={237} r={12} fill={silhouette} />
        <Ellipse cx={215} cy={419} rx={30} ry={7} fill={silhouette} />
      </Svg>
    </View>
  );
}
