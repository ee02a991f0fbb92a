import { PALETTE } from '@withal/common';
import { Fragment, type ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { getAccentColors, useTheme } from '../../theme';

const HEIGHT = 88;
const BAR_WIDTH = 22;
const BAR_GAP = 8;

const BARS = [
  { color: PALETTE.coral, height: 34 },
  { color: PALETTE.amber, height: 56 },
  { color: PALETTE.teal, height: 44 },
  { color: PALETTE.indigo, height: 72 },
];

export const InsightsIllustration = (): ReactElement => {
  const theme = useTheme();
  return (
    <Svg width={BARS.length * (BAR_WIDTH + BAR_GAP) - BAR_GAP} height={HEIGHT}>
      {BARS.map(({ color, height }, index) => {
        const accent = getAccentColors(color, theme);
        const shape = {
          x: index * (BAR_WIDTH + BAR_GAP),
          width: BAR_WIDTH,
          rx: BAR_WIDTH / 2,
        };
        return (
          <Fragment key={color}>
            <Rect {...shape} height={HEIGHT} fill={accent.surface} />
            <Rect
              {...shape}
              y={HEIGHT - height}
              height={height}
              fill={accent.solid}
            />
          </Fragment>
        );
      })}
    </Svg>
  );
};
