import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemberFixture } from '@withal/test/factories/members';
import {
  createSessionFixture,
  getHourInterval,
} from '@withal/test/factories/sessions';
import { advanceTimers, pressButton } from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { renderMemberDetail } from '@withal/test/support/sessionScreens';
import { failStatements } from '@withal/test/support/sqlFaults';

const SESSION_TIMES = '9:00 AM – 11:00 AM';
// The height that the test setup gives every list row.
const ROW_HEIGHT = 90;

/** Wren has one session on each of the last dayCount days. */
const renderDailySessions = async (dayCount: number) => {
  const device = await createDevice();
  const { id: memberId } = await createMemberFixture(device);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const times = getHourInterval(9 - 24 * dayIndex, 11 - 24 * dayIndex);
    await createSessionFixture(device, { memberId, ...times });
  }
  await renderMemberDetail(device);
  return device;
};

const scrollToRow = async (rowIndex: number) => {
  const [row] = screen.getAllByText(SESSION_TIMES);
  const contentOffset = { x: 0, y: rowIndex * ROW_HEIGHT };
  await act(async () =>
    fireEvent.scroll(row, { nativeEvent: { contentOffset } }),
  );
  await advanceTimers();
};

describe('recent sessions', () => {
  it('lists the last 10 sessions', async () => {
    await renderDailySessions(11);

    expect(screen.getAllByText(SESSION_TIMES)).toHaveLength(10);
  });

  it('names the day on which an overnight session ended', async () => {
    const device = await createDevice();
    const { id: memberId } = await createMemberFixture(device);
    await createSessionFixture(device, { memberId, ...getHourInterval(-1, 2) });

    await renderMemberDetail(device);

    expect(screen.getByText('11:00 PM – Today, 2:00 AM')).toBeOnTheScreen();
  });
});

describe('all sessions', () => {
  it('groups the sessions by month', async () => {
    await renderDailySessions(9);

    await pressButton('See all sessions');

    expect(
      screen.getByRole('heading', { name: 'January 2027' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', { name: 'December 2026' }),
    ).toBeOnTheScreen();
  });

  it('loads the next page near the end of the list', async () => {
    await renderDailySessions(60);
    await pressButton('See all sessions');

    await scrollToRow(40);
    await scrollToRow(51);

    expect(screen.getByText('Nov 10, 2026')).toBeOnTheScreen();
  });

  it('keeps its position after a session on the second page is deleted', async () => {
    await renderDailySessions(70);
    await pressButton('See all sessions');
    await scrollToRow(40);
    await scrollToRow(55);

    await pressButton(/Nov 10, 2026/);
    await pressButton('Delete session');

    expect(screen.queryByText('Nov 10, 2026')).toBeNull();
    expect(screen.getByText('Nov 11, 2026')).toBeOnTheScreen();
  });

  it('loads a failed page on "Try again"', async () => {
    const device = await renderDailySessions(60);
    await pressButton('See all sessions');
    const removeFault = failStatements(device, /from "sessions"/);
    await scrollToRow(40);
    removeFault();

    await pressButton('Try again');
    await scrollToRow(51);

    expect(screen.getByText('Nov 10, 2026')).toBeOnTheScreen();
  });

  it('shows a session that was added from it', async () => {
    await renderDailySessions(1);
    await pressButton('See all sessions');

    await pressButton('Add session');
    await pressButton('Save');

    expect(screen.getByText('2:00 PM – 3:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('2 sessions · 3h in all')).toBeOnTheScreen();
  });
});
