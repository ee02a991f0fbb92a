import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@withal/common';
import { archiveMember } from '@withal/core/members';
import { createMemberFixture } from '@withal/test/factories/members';
import { pressButton, renderApp } from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';

const renderHomeAfterArchiving = async (
  names: string[],
  elapsedDays: number,
) => {
  const device = await createDevice();
  for (const name of names) {
    const member = await createMemberFixture(device, { name });
    await archiveMember(device, member.id);
    device.clock.advanceTime(1);
  }
  device.clock.advanceTime(elapsedDays * DAY_MS);
  await renderApp(device);
};

it('is hidden while an archived member has 8 days left', async () => {
  await renderHomeAfterArchiving(['Bo'], 22);

  expect(screen.queryByText(/deleted for good/)).toBeNull();
});

it.each([
  [23, 'Bo is archived and will be deleted for good in 7 days.'],
  [29, 'Bo is archived and will be deleted for good within a day.'],
])(
  'names the member and the deadline after %i days',
  async (elapsedDays, expectedText) => {
    await renderHomeAfterArchiving(['Bo'], elapsedDays);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('counts several expiring members', async () => {
  await renderHomeAfterArchiving(['Bo', 'Ash'], 28);

  expect(
    screen.getByText(
      '2 archived members will be deleted for good, starting with Bo in 2 days.',
    ),
  ).toBeOnTheScreen();
});

it('is hidden after the member is restored through its link', async () => {
  await renderHomeAfterArchiving(['Bo'], 28);

  await pressButton('Open Recently Deleted');
  await pressButton('Restore Bo');
  await pressButton('Back');

  expect(screen.queryByText(/deleted for good/)).toBeNull();
});
