import { screen, within } from '@testing-library/react-native';
import { archiveMember } from '@withal/core/members';
import { findSession, listMemberSessions } from '@withal/core/sessions';
import {
  createDemoMemberFixture,
  createMemberFixture,
} from '@withal/test/factories/members';
import {
  createSessionFixture,
  getHourInterval,
  getTimeAtHour,
} from '@withal/test/factories/sessions';
import {
  advanceTimers,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { renderMemberDetail } from '@withal/test/support/sessionScreens';
import {
  delayStatements,
  failStatements,
} from '@withal/test/support/sqlFaults';
import { setTimeZone } from '@withal/test/support/timeZone';

let device;
let memberId: string;

beforeEach(async () => {
  device = await createDevice();
  memberId = (await createMemberFixture(device, { name: 'Wren' })).id;
});

const createSessionAtHours = (startHour: number, endHour: number | null) =>
  createSessionFixture(device, {
    memberId,
    ...getHourInterval(startHour, endHour),
  });

const listSessions = async () =>
  (await listMemberSessions(device.database, memberId, { limit: 10 })).sessions;

const renderEditor = async (buttonName: string | RegExp) => {
  await renderMemberDetail(device);
  await pressButton(buttonName);
};

const pickTime = (label: 'Started' | 'Ended', time: number | null) => {
  device.dateTimePicker.result = time;
  return pressButton(new RegExp(`^${label}:`));
};

const getFieldError = (label: 'Started' | 'Ended') =>
  within(screen.getByLabelText(label)).getByRole('alert');

describe('adding', () => {
  it('saves a past session', async () => {
    await renderEditor('Add a past session');

    await pickTime('Started', getTimeAtHour(9));
    await pickTime('Ended', getTimeAtHour(11));
    await pressButton('Save');

    expect(screen.getByText('9:00 AM – 11:00 AM')).toBeOnTheScreen();
  });

  it('saves an open session', async () => {
    await renderEditor('Add a past session');

    await pressControl('switch', 'Still fronting');
    await pressButton('Save');

    expect(await listSessions()).toMatchObject([getHourInterval(14, null)]);
  });

  it.each([
    ['Started 15m ago', 14.75],
    ['Started 1h ago', 14],
    ['Started 3h ago', 12],
  ])('sets the start with "%s"', async (label, expectedHour) => {
    await renderEditor('Add a past session');
    await pickTime('Started', getTimeAtHour(1));

    await pressButton(label);
    await pressButton('Save');

    expect(await listSessions()).toMatchObject([
      getHourInterval(expectedHour, 15),
    ]);
  });

  it('moves the suggested end to the day of the start', async () => {
    await renderEditor('Add a past session');

    await pickTime('Started', getTimeAtHour(-15));

    expect(
      screen.getByLabelText('Ended: Yesterday, 10:00 AM'),
    ).toBeOnTheScreen();
  });

  it('keeps a picked end when the start changes', async () => {
    await renderEditor('Add a past session');
    await pickTime('Ended', getTimeAtHour(8));

    await pickTime('Started', getTimeAtHour(-15));

    expect(screen.getByLabelText('Ended: Today, 8:00 AM')).toBeOnTheScreen();
  });

  it('shows the resulting duration', async () => {
    await renderEditor('Add a past session');

    await pickTime('Started', getTimeAtHour(12.5));

    expect(screen.getByText('2h 30m')).toBeOnTheScreen();
  });

  it('saves once when Save is pressed twice', async () => {
    await renderEditor('Add a past session');
    delayStatements(device, /^insert/i, 500);

    await pressButton('Save');
    await pressButton('Save');
    await advanceTimers(1_000);

    expect(screen.getAllByText('2:00 PM – 3:00 PM')).toHaveLength(1);
  });

  it('keeps the draft when the write fails', async () => {
    await renderEditor('Add a past session');
    await pickTime('Started', getTimeAtHour(9));
    failStatements(device, /^insert/i);

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Started: Today, 9:00 AM')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('moves a session to another member', async () => {
    const ash = await createMemberFixture(device, { name: 'Ash' });
    const { id } = await createSessionAtHours(9, 11);
    await renderEditor(/9:00 AM –/);

    await pressButton(/Change member/);
    await pressControl('radio', /^Ash/);
    await pressButton('Save');

    expect(await findSession(device.database, id)).toMatchObject({
      memberId: ash.id,
    });
  });

  it('ends an open session now', async () => {
    await createSessionAtHours(9, null);
    await renderEditor(/9:00 AM – now/);

    await pressControl('switch', 'Still fronting');
    await pressButton('Save');

    expect(await listSessions()).toMatchObject([getHourInterval(9, 15)]);
  });

  it('restores the stored end when "Still fronting" is switched off again', async () => {
    await createSessionAtHours(9, 11);
    await renderEditor(/9:00 AM –/);

    await pressControl('switch', 'Still fronting');
    await pressControl('switch', 'Still fronting');

    expect(screen.getByLabelText('Ended: Today, 11:00 AM')).toBeOnTheScreen();
  });

  it('keeps the time when the picker is cancelled', async () => {
    await createSessionAtHours(9, 11);
    await renderEditor(/9:00 AM –/);

    await pickTime('Started', null);

    expect(screen.getByLabelText('Started: Today, 9:00 AM')).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    await renderEditor('Add a past session');
    await pressButton('Started 3h ago');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('says that a demo member’s session is demo data', async () => {
    await createDemoMemberFixture(device, { name: 'Ash' });
    await renderEditor('Add a past session');

    await pressButton(/Change member/);
    await pressControl('radio', /^Ash/);

    expect(screen.getByText(/demo data/)).toBeOnTheScreen();
  });
});

describe('precision', () => {
  const briefTimes = {
    startAt: Date.parse('2027-01-08T09:00:20.250Z'),
    endAt: Date.parse('2027-01-08T09:00:30.250Z'),
  };

  it('preserves a 10-second session that is saved unchanged', async () => {
    const session = await createSessionFixture(device, {
      memberId,
      ...briefTimes,
    });
    await renderEditor(/9:00 AM –/);

    await pressButton('Save');

    expect(screen.getByText('Session saved')).toBeOnTheScreen();
    expect(await listSessions()).toEqual([session]);
  });

  it('preserves the seconds of the start when the end changes', async () => {
    await createSessionFixture(device, { memberId, ...briefTimes });
    await renderEditor(/9:00 AM –/);

    await pickTime('Ended', getTimeAtHour(10));
    await pressButton('Save');

    expect(await listSessions()).toMatchObject([
      { startAt: briefTimes.startAt, endAt: getTimeAtHour(10) },
    ]);
  });

  describe.each([
    {
      transition: 'start',
      start: '2027-03-14T01:30-05:00',
      end: '2027-03-14T03:30-04:00',
      expectedDuration: '1h',
    },
    {
      transition: 'end',
      start: '2026-11-01T01:50-04:00',
      end: '2026-11-01T01:10-05:00',
      expectedDuration: '20m',
    },
  ])(
    'across the $transition of daylight saving time',
    ({ start, end, expectedDuration }) => {
      const times = { startAt: Date.parse(start), endAt: Date.parse(end) };

      beforeEach(async () => {
        setTimeZone('America/New_York');
        device.clock.setTime('2027-04-01T12:00Z');
        await createSessionFixture(device, { memberId, ...times });
        await renderEditor(/AM –/);
      });

      it('shows the elapsed duration', () => {
        expect(screen.getByText(expectedDuration)).toBeOnTheScreen();
      });

      it('preserves both times when saved unchanged', async () => {
        await pressButton('Save');

        expect(screen.getByText('Session saved')).toBeOnTheScreen();
        expect(await listSessions()).toMatchObject([times]);
      });
    },
  );
});

describe('validation', () => {
  beforeEach(async () => {
    await createSessionAtHours(9, 11);
    await createSessionAtHours(12, 13);
  });

  it.each([
    [
      'Started',
      10,
      'This overlaps another of their sessions: Today, 9:00 AM – 11:00 AM.',
    ],
    ['Started', 14, 'The start has to be before the end.'],
    ['Started', 36, 'The start can’t be in the future.'],
    ['Ended', 12, 'The end has to be after the start.'],
    ['Ended', 16, 'The end can’t be in the future.'],
  ] as const)(
    'rejects "%s" at hour %i beside that field',
    async (label, hour, expectedMessage) => {
      await renderEditor(/12:00 PM –/);

      await pickTime(label, getTimeAtHour(hour));
      await pressButton('Save');

      expect(getFieldError(label)).toHaveTextContent(expectedMessage);
      expect((await listSessions())[0]).toMatchObject(getHourInterval(12, 13));
    },
  );

  it('requires a member', async () => {
    await renderApp(device);
    await openTab('Timeline');
    await pressButton('Add');
    await pressButton(/^Past session/);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose who was fronting.',
    );
  });

  it('rejects an open session of an archived member', async () => {
    await archiveMember(device, memberId);
    await renderApp(device);
    await openTab('Timeline');
    await pressButton(/left after 1h/);

    await pressControl('switch', 'Still fronting');
    await pressButton('Save');

    expect(getFieldError('Ended')).toHaveTextContent(
      'Wren is archived, so this session needs an end.',
    );
  });

  it('clears the error when the draft changes', async () => {
    await renderEditor(/12:00 PM –/);
    await pickTime('Started', getTimeAtHour(14));
    await pressButton('Save');

    await pickTime('Ended', getTimeAtHour(15));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('offers to start at the end of the overlapped session', async () => {
    await renderEditor(/12:00 PM –/);
    await pickTime('Started', getTimeAtHour(10));
    await pressButton('Save');

    await pressButton('Start right after it');
    await pressButton('Save');

    expect(screen.getByText('11:00 AM – 1:00 PM')).toBeOnTheScreen();
  });

  it('offers to end at the start of the overlapped session', async () => {
    await renderEditor(/9:00 AM –/);
    await pressControl('switch', 'Still fronting');
    await pressButton('Save');

    await pressButton('End right before it');
    await pressButton('Save');

    expect(screen.getByText('9:00 AM – 12:00 PM')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('removes the session from the member’s detail', async () => {
    await createSessionAtHours(9, 11);
    await renderEditor(/9:00 AM –/);

    await pressButton('Delete session');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  it('reopens an open session on Undo', async () => {
    await createSessionAtHours(9, null);
    await renderEditor(/9:00 AM – now/);
    await pressButton('Delete session');

    await pressButton('Undo');

    expect(screen.getByText('9:00 AM – now')).toBeOnTheScreen();
  });
});
