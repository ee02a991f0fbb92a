import { PALETTE, type MemberOverview, type TimeRange } from '@withal/common';
import type { SessionSegment } from '@withal/core/sessions';
import { Fragment, type ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { getAccentColors, useTheme } from '../../theme';
import { getRangeFraction } from './getRangeFraction';

const CHART_HEIGHT = 24;
const LANE_GAP = 2.5;
const MIN_LANE_COUNT = 2;
const SEGMENT_GAP_PERCENT = 0.4;
const MIN_SEGMENT_PERCENT = 1.2;

type SessionLanesProps = {
  day: TimeRange;
  lanes: SessionSegment[][];
  membersById: Map<string, MemberOverview>;
};

export const SessionLanes = ({
  day,
  lanes,
  membersById,
}: SessionLanesProps): ReactElement => {
  const theme = useTheme();
  const laneCount = Math.max(lanes.length, MIN_LANE_COUNT);
  const laneHeight = (CHART_HEIGHT - LANE_GAP * (laneCount - 1)) / laneCount;

  const getSegmentProps = ({ memberId, startAt, endAt }: SessionSegment) => {
    const startPercent = 100 * getRangeFraction(startAt, day);
    const endPercent = 100 * getRangeFraction(endAt, day);
    const color = membersById.get(memberId)?.color ?? PALETTE.slate;
    return {
      x: `${Math.min(startPercent, 100 - MIN_SEGMENT_PERCENT)}%`,
      width: `${Math.max(endPercent - startPercent - SEGMENT_GAP_PERCENT, MIN_SEGMENT_PERCENT)}%`,
      fill: getAccentColors(color, theme).solid,
    };
  };

  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      {Array.from({ length: laneCount }, (_, laneIndex) => {
        const laneProps = {
          y: laneIndex * (laneHeight + LANE_GAP),
          height: laneHeight,
          rx: laneHeight / 2,
        };
        return (
          <Fragment key={laneIndex}>
            <Rect {...laneProps} width="100%" fill={theme.colors.muted} />
            {lanes[laneIndex]?.map((segment) => (
              <Rect
                key={`${segment.memberId}:${segment.startAt}`}
                {...laneProps}
                {...getSegmentProps(segment)}
              />
            ))}
          </Fragment>
        );
      })}
    </Svg>
  );
};
