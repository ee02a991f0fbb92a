import type { ReactElement } from 'react';
import { DemoBanner } from '../demo/DemoBanner';
import { DraftNotice } from '../notes/DraftNotice';
import { ExpiryNotice } from '../retention/ExpiryNotice';

export const HomeNotices = (): ReactElement => (
  <>
    <DemoBanner />
    <ExpiryNotice />
    <DraftNotice />
  </>
);
