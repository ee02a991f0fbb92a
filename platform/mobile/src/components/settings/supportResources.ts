import type { en } from '../../i18n/en';

type ResourceName = keyof typeof en.support.resources;

export type SupportResource = {
  name: ResourceName;
  type: 'phone' | 'website';
  address: string;
};

export const CRISIS_LINES: SupportResource[] = [
  { name: 'unitedStates', type: 'phone', address: '988' },
  { name: 'canada', type: 'phone', address: '988' },
  { name: 'unitedKingdom', type: 'phone', address: '116 123' },
  { name: 'australia', type: 'phone', address: '13 11 14' },
  { name: 'newZealand', type: 'phone', address: '1737' },
];

export const CRISIS_DIRECTORIES: SupportResource[] = [
  { name: 'findAHelpline', type: 'website', address: 'findahelpline.com' },
];

export const PROFESSIONAL_DIRECTORIES: SupportResource[] = [
  { name: 'isstd', type: 'website', address: 'www.isst-d.org' },
  {
    name: 'ifsInstitute',
    type: 'website',
    address: 'ifs-institute.com/practitioners',
  },
];
