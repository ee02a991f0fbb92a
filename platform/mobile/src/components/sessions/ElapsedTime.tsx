import { useClockValue } from '../../hooks';
import { formatDuration } from '../../lib/quantities';

type ElapsedTimeProps = { startAt: number };

/** The live duration of an open session. Its parent must be a Text. */
export const ElapsedTime = ({ startAt }: ElapsedTimeProps): string =>
  useClockValue((now) => formatDuration(now - startAt));
