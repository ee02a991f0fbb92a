import type { ReactElement } from 'react';
import { ScrollScreen, StackHeader } from '../../components/layout';

export const SettingsScreen = (): ReactElement => (
  <ScrollScreen header={<StackHeader />} />
);
