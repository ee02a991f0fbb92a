import type { ReactElement } from 'react';

export const HomeNotices = (): ReactElement => <></>;
