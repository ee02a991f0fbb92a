import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@withal/common';
import { archiveMember } from '@withal/core/members';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import {
  createSessionFixture,
  getHourInterval,
  getTimeAtHour,
} from '@withal/test/factories/sessions';
import { DEFAULT_TEST_TIME } from '@withal/test/fakes/clock';
import {
  advanceTimers,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { failStatements } from '@withal/test/support/sqlFaults';
import { setTimeZone } from '@withal/test/support/timeZone';
import { AppState } from 'react-native';

const createMemberWithSession = async (device, name: string, interval) => {
  const member = await createMemberFixture(device, { name });
  await createSessionFixture(device, { memberId: member.id, ...interval });
  return member;
};

/** One hour that started dayCount days ago. */
const getPastInterval = (dayCount: number) => {
  const startAt = DEFAULT_TEST_TIME - dayCount * DAY_MS;
  return { startAt, endAt: startAt + HOUR_MS };
};

const openInsights = async (device) => {
  await renderApp(device);
  await openTab('Insights');
};

const getChart = (name: string) => screen.getByRole('adjustable', { name });

/** Performs a screen reader's swipe, and returns the text that it announces. */
const stepChart = (name: string, actionName: 'increment' | 'decrement') => {
  fireEvent(getChart(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  return getChart(name).props['aria-valuetext'];
};

const listLabels = (pattern: RegExp) =>
  screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

describe('without a completed session', () => {
  it('says that there is not enough data', async () => {
    await openInsights(await createDevice());

    expect(screen.getByText('Not enough data yet')).toBeOnTheScreen();
  });

  it('shows no fronting figures for an open session', async () => {
    const device = await createDevice();
    await createMemberWithSession(device, 'Ash', getHourInterval(9, null));

    await openInsights(device);

    expect(screen.getByText('Not enough data yet')).toBeOnTheScreen();
    expect(screen.queryByText('Front time')).toBeNull();
  });

  it('counts the notes of each tagged member', async () => {
    const device = await createDevice();
    const ash = await createMemberFixture(device, { name: 'Ash' });
    const bo = await createMemberFixture(device, { name: 'Bo' });
    await createNoteFixture(device, { memberIds: [ash.id, bo.id] });
    await createNoteFixture(device, { memberIds: [bo.id] });

    await openInsights(device);

    expect(listLabels(/: \d notes?$/)).toEqual(['Bo: 2 notes', 'Ash: 1 note']);
  });

  it('names the average mood of a day', async () => {
    const device = await createDevice();
    await createNoteFixture(device, { mood: 3 });
    await createNoteFixture(device, { mood: 5 });

    await openInsights(device);

    expect(stepChart('Mood by day', 'decrement')).toBe('Today: Good');
  });

  it('says that a day has no mood', async () => {
    const device = await createDevice();
    await createNoteFixture(device, {
      mood: 3,
      at: DEFAULT_TEST_TIME - DAY_MS,
    });

    await openInsights(device);

    expect(stepChart('Mood by day', 'decrement')).toBe('Today: no mood noted');
  });
});

describe('ranges', () => {
  it.each([
    ['7 days', 'Ash: 1h'],
    ['30 days', 'Ash: 2h'],
    ['90 days', 'Ash: 3h'],
  ])('sums the front time of %s', async (range, expectedLabel) => {
    const device = await createDevice();
    const { id: memberId } = await createMemberFixture(device, { name: 'Ash' });
    for (const dayCount of [6, 29, 89, 90]) {
      await createSessionFixture(device, {
        memberId,
        ...getPastInterval(dayCount),
      });
    }
    await openInsights(device);

    await pressControl('radio', range);

    expect(listLabels(/^Ash:/)).toEqual([expectedLabel]);
  });

  it('clips sessions to the range', async () => {
    const device = await createDevice();
    await createMemberWithSession(device, 'Ash', {
      ...getPastInterval(100),
      endAt: null,
    });
    await createMemberWithSession(device, 'Bo', getPastInterval(20));
    await openInsights(device);

    await pressControl('radio', '7 days');

    // Six whole days, and 15 hours of today.
    expect(listLabels(/^(Ash|Bo):/)).toEqual(['Ash: 159h']);
  });

  it('says that a range has no fronting', async () => {
    const device = await createDevice();
    await createMemberWithSession(device, 'Ash', getPastInterval(40));

    await openInsights(device);

    expect(screen.getByText('No fronting in 30 days')).toBeOnTheScreen();
  });
});

describe('a session that ends as two others start', () => {
  beforeEach(async () => {
    const device = await createDevice();
    await createMemberWithSession(device, 'Ash', getHourInterval(10, 11));
    await createMemberWithSession(device, 'Bo', getHourInterval(11, 12));
    await createMemberWithSession(device, 'Cy', getHourInterval(11, 12));
    await openInsights(device);
  });

  it('pairs only the members that overlap', () => {
    expect(listLabels(/ and /)).toEqual(['Bo and Cy: 1h']);
  });

  it('counts each start as a switch', () => {
    expect(screen.getByLabelText('Switches: 3')).toBeOnTheScreen();
  });

  it('names the hour with the most switches', () => {
    expect(screen.getByText('Most often 11 AM to Noon')).toBeOnTheScreen();
  });
});

describe('switches per day', () => {
  it.each([
    [29_999, ['1 brief session, under 30 seconds']],
    [30_000, []],
  ])('flags a session of %i ms as %j', async (durationMs, expectedLabels) => {
    const device = await createDevice();
    const startAt = getTimeAtHour(9);
    await createMemberWithSession(device, 'Ash', {
      startAt,
      endAt: startAt + durationMs,
    });

    await openInsights(device);

    expect(listLabels(/brief/)).toEqual(expectedLabels);
  });

  it('does not round a positive average to zero', async () => {
    const device = await createDevice();
    await createMemberWithSession(device, 'Ash', getHourInterval(10, 11));

    await openInsights(device);

    expect(screen.getByLabelText('Per day: <0.1')).toBeOnTheScreen();
  });

  it('includes brief sessions in the readout', async () => {
    const device = await createDevice();
    const startAt = getTimeAtHour(9);
    await createMemberWithSession(device, 'Ash', {
      startAt,
      endAt: startAt + 1,
    });
    await createMemberWithSession(device, 'Bo', getHourInterval(10, 11));
    await openInsights(device);

    stepChart('Switches per day', 'decrement');

    expect(screen.getByText('Today: 2 switches, 1 brief')).toBeOnTheScreen();
  });

  it('has each day once across a daylight-saving change', async () => {
    setTimeZone('America/New_York');
    const device = await createDevice();
    device.clock.setTime('2026-11-04T17:00:00Z');
    await createMemberWithSession(device, 'Ash', {
      startAt: Date.parse('2026-11-01T01:50:00-04:00'),
      endAt: Date.parse('2026-11-01T01:10:00-05:00'),
    });
    await openInsights(device);
    await pressControl('radio', '7 days');

    const readouts = Array.from({ length: 7 }, () =>
      stepChart('Switches per day', 'increment'),
    );

    expect(readouts).toEqual([
      'Thursday: no switches',
      'Friday: no switches',
      'Saturday: no switches',
      'Sunday: 1 switch',
      'Monday: no switches',
      'Yesterday: no switches',
      'Today: no switches',
    ]);
  });
});

describe('rankings', () => {
  /** "Part 1" to "Part 9" front for 1 to 9 minutes from the same time. */
  const createDeviceWithNineMembers = async () => {
    const device = await createDevice();
    const startAt = getTimeAtHour(9);
    for (let minutes = 1; minutes <= 9; minutes += 1) {
      await createMemberWithSession(device, `Part ${minutes}`, {
        startAt,
        endAt: startAt + minutes * MINUTE_MS,
      });
    }
    return device;
  };

  it('shows the top eight members', async () => {
    await openInsights(await createDeviceWithNineMembers());

    expect(listLabels(/^Part \d:/)).toHaveLength(8);
    expect(screen.queryByLabelText('Part 1: 1m')).toBeNull();
  });

  it('shows the remaining members after Show all', async () => {
    await openInsights(await createDeviceWithNineMembers());

    await pressButton('Show all 9: Front time');

    expect(screen.getByLabelText('Part 1: 1m')).toBeOnTheScreen();
  });

  it('virtualizes the list of all pairs', async () => {
    await openInsights(await createDeviceWithNineMembers());

    await pressButton('Show all 36: Fronting together');

    const rowCount = listLabels(/ and /).length;
    expect(rowCount).toBeGreaterThan(8);
    expect(rowCount).toBeLessThan(36);
  });

  it("opens a member's detail from their row", async () => {
    const device = await createDevice();
    const ash = await createMemberFixture(device, {
      name: 'Ash',
      description: 'Likes long walks',
    });
    await createSessionFixture(device, { memberId: ash.id });
    await openInsights(device);

    await pressButton('Ash: 1h');

    expect(screen.getByText('Likes long walks')).toBeOnTheScreen();
  });

  it('counts an archived member', async () => {
    const device = await createDevice();
    const ash = await createMemberWithSession(
      device,
      'Ash',
      getHourInterval(9, 11),
    );
    await archiveMember(device, ash.id);

    await openInsights(device);

    expect(screen.getByLabelText('Ash, archived: 2h')).toBeOnTheScreen();
  });
});

describe('reloading', () => {
  /** Bo has been fronting for one hour. */
  const createDeviceWithFronter = async () => {
    const device = await createDevice();
    await createMemberWithSession(device, 'Ash', getHourInterval(9, 10));
    await createMemberWithSession(device, 'Bo', getHourInterval(14, null));
    return device;
  };

  it('includes the elapsed time when the tab regains focus', async () => {
    const device = await createDeviceWithFronter();
    await openInsights(device);
    await openTab('Home');
    device.clock.advanceTime(HOUR_MS);

    await openTab('Insights');

    expect(listLabels(/^Bo:/)).toEqual(['Bo: 2h']);
  });

  it('includes the elapsed time when the app returns to the foreground', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const device = await createDeviceWithFronter();
    await openInsights(device);
    device.clock.advanceTime(HOUR_MS);

    act(() => {
      for (const [eventName, listener] of addEventListener.mock.calls) {
        if (eventName === 'change') listener('active');
      }
    });
    await advanceTimers();

    expect(listLabels(/^Bo:/)).toEqual(['Bo: 2h']);
  });

  it('adds the new day at midnight', async () => {
    const device = await createDeviceWithFronter();
    await openInsights(device);

    device.clock.setTime(getTimeAtHour(24));
    await advanceTimers(1_000);

    expect(stepChart('Switches per day', 'decrement')).toBe(
      'Today: no switches',
    );
  });

  it('loads the figures on a retry after a failed read', async () => {
    const device = await createDeviceWithFronter();
    await renderApp(device);
    const restoreStatements = failStatements(device, /from "notes"/);
    await openTab('Insights');
    restoreStatements();

    await pressButton('Try again');

    expect(listLabels(/^Bo:/)).toEqual(['Bo: 1h']);
  });

  it("hides the previous range's figures after a failed read", async () => {
    const device = await createDeviceWithFronter();
    await openInsights(device);
    failStatements(device, /from "notes"/);

    await pressControl('radio', '7 days');

    expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
    expect(screen.queryByText('Front time')).toBeNull();
  });
});
