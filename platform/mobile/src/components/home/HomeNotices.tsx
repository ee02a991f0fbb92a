import type { ReactElement } from 'react';
import { DemoBanner } from '../demo/DemoBanner';

export const HomeNotices = (): ReactElement => (
  <>
    <DemoBanner />
  </>
);
