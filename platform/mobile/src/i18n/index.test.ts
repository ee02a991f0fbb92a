import '.';
import { t } from 'i18next';

it.each(['<b>A & B</b>', '$t(common.save)', '$& $1 $$', '{{time}}', '{{day}}'])(
  'interpolates the value %s as plain text',
  (day) => {
    expect(t('time.dayAndTime', { day, time: '9:00' })).toBe(`${day}, 9:00`);
  },
);
