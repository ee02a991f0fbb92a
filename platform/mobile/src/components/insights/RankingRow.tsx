import type { ReactElement } from 'react';
import { MemberBarRow } from './MemberBarRow';
import { PairRow } from './PairRow';
import type { RankingEntry } from './rankings';

type RankingRowProps = { entry: RankingEntry };

export const RankingRow = ({ entry }: RankingRowProps): ReactElement =>
  entry.kind === 'pair' ? (
    <PairRow entry={entry} />
  ) : (
    <MemberBarRow entry={entry} />
  );
