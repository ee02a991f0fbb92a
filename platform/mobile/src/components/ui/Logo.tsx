import { PALETTE } from '@withal/common';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

type LogoProps = { size: number };

export const Logo = ({ size }: LogoProps): ReactElement => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 120 120">
      <G fill="none" strokeWidth={21} strokeLinecap="round">
        <Path d="M21 36 39 85" stroke={PALETTE.coral} />
        <Path d="M39 85 60 45" stroke={PALETTE.amber} strokeOpacity={0.9} />
        <Path d="M60 45 81 85" stroke={PALETTE.teal} strokeOpacity={0.9} />
        <Path d="M81 85 99 36" stroke={PALETTE.indigo} strokeOpacity={0.9} />
      </G>
    </Svg>
  </View>
);
