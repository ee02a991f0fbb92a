import { PALETTE } from '@withal/common';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

const CIRCLES = [
  { id: 'lockCoral', color: PALETTE.coral, cx: 58, cy: 186, r: 300, alpha: 1 },
  {
    id: 'lockIndigo',
    color: PALETTE.indigo,
    cx: 372,
    cy: 320,
    r: 300,
    alpha: 1,
  },
  { id: 'lockTeal', color: PALETTE.teal, cx: 78, cy: 608, r: 300, alpha: 0.8 },
  {
    id: 'lockAmber',
    color: PALETTE.amber,
    cx: 332,
    cy: 802,
    r: 250,
    alpha: 0.65,
  },
];

// These stops approximate a Gaussian blur, so that no circle shows an edge.
const GRADIENT_STOPS = [
  { offset: 0, opacity: 1 },
  { offset: 0.2, opacity: 0.86 },
  { offset: 0.4, opacity: 0.56 },
  { offset: 0.6, opacity: 0.26 },
  { offset: 0.8, opacity: 0.07 },
  { offset: 1, opacity: 0 },
];

const PEAK_OPACITY = { light: 0.42, dark: 0.34 };

/** Blurred colour from the fixed palette. None of it comes from user content. */
export const LockBackdrop = (): ReactElement => {
  const { scheme } = useTheme();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 844"
        preserveAspectRatio="none"
      >
        <Defs>
          {CIRCLES.map(({ id, color, alpha }) => (
            <RadialGradient key={id} id={id}>
              {GRADIENT_STOPS.map(({ offset, opacity }) => (
                <Stop
                  key={offset}
                  offset={offset}
                  stopColor={color}
                  stopOpacity={opacity * alpha * PEAK_OPACITY[scheme]}
                />
              ))}
            </RadialGradient>
          ))}
        </Defs>
        {CIRCLES.map(({ id, cx, cy, r }) => (
          <Circle key={id} cx={cx} cy={cy} r={r} fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
};
