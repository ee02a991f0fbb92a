import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@withal/common';
import { archiveMember } from '@withal/core/members';
import { listOpenSessions, toggleFronting } from '@withal/core/sessions';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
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
import { failStatements } from '@withal/test/support/sqlFaults';
import {
  listRowTexts,
  openTimeline,
  swipeRow,
} from '@withal/test/support/timeline';

const PAGE_QUERY = /kindRank/;

const createDeviceWithFronter = async () => {
  const device = await createDevice();
  const wren = await createMemberFixture(device);
  await toggleFronting(device, wren.id);
  return device;
};

describe('the list', () => {
  it('offers a first note while there are no entries', async () => {
    await openTimeline(await createDevice());

    await pressButton('Write a note');

    expect(screen.getByText('New note')).toBeOnTheScreen();
  });

  it('shows notes, starts and ends newest first under their days', async () => {
    const device = await createDevice();
    const { id: memberId } = await createMemberFixture(device);
    await createSessionFixture(device, { memberId, ...getHourInterval(9, 11) });
    await createNoteFixture(device, { body: 'Tea', at: getTimeAtHour(10) });
    await createNoteFixture(device, { body: 'Soup', at: getTimeAtHour(-4) });

    await openTimeline(device);

    expect(listRowTexts(/^(Today|Yesterday|Tea|Soup|Wren .+)$/)).toEqual([
      'Today',
      'Wren left after 2h',
      'Tea',
      'Wren started fronting',
      'Yesterday',
      'Soup',
    ]);
  });

  it('keeps the sessions of an archived member', async () => {
    const device = await createDevice();
    const { id: memberId } = await createMemberFixture(device);
    await createSessionFixture(device, { memberId });
    await archiveMember(device, memberId);

    await openTimeline(device);

    expect(screen.getByText('Wren left after 1h')).toBeOnTheScreen();
  });

  it('counts the tags that a card has no space for', async () => {
    const device = await createDevice();
    const memberIds = [];
    for (const name of ['Wren', 'Ash', 'Pip', 'Bo', 'Iris'])
      memberIds.push((await createMemberFixture(device, { name })).id);
    await createNoteFixture(device, { memberIds });

    await openTimeline(device);

    expect(
      screen.getByRole('button', { name: /Rough morning/ }),
    ).toHaveTextContent(/AshBoIris\+2 more$/);
  });

  it('opens the session editor from a session row', async () => {
    await openTimeline(await createDeviceWithFronter());

    await pressButton(/started fronting/);

    expect(screen.getByText('Edit session')).toBeOnTheScreen();
  });

  it('opens the session editor from Add', async () => {
    await openTimeline(await createDeviceWithFronter());

    await pressButton('Add');
    await pressButton('Past session');

    expect(screen.getByText('Add session')).toBeOnTheScreen();
  });

  it('loads on Try again after a failed read', async () => {
    const device = await createDevice();
    await createNoteFixture(device);
    const removeFault = failStatements(device, PAGE_QUERY);
    await openTimeline(device);
    removeFault();

    await pressButton('Try again');

    expect(screen.getByText('Rough morning')).toBeOnTheScreen();
  });
});

describe('a session open from 23:00, at 01:30', () => {
  beforeEach(async () => {
    const device = await createDevice();
    device.clock.setTime('2027-01-08T23:00:00Z');
    await createMemberFixture(device);
    await renderApp(device);
    await pressControl('switch', 'Wren');
    await openTab('Timeline');
    device.clock.setTime('2027-01-09T01:30:00Z');
    await advanceTimers(1_000);
  });

  it('shows its whole duration under the new date on Home', async () => {
    await openTab('Home');

    expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
    expect(screen.getByText(/^2h 30m/)).toBeOnTheScreen();
  });

  it('is in the chart of both days', () => {
    expect(
      screen.getByLabelText('Fronting on this day: Wren 1h 30m'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Fronting on this day: Wren 1h'),
    ).toBeOnTheScreen();
  });

  it('is one entry, under the day of its start', () => {
    expect(
      screen.getAllByRole('button', { name: /started fronting/ }),
    ).toHaveLength(1);
    expect(listRowTexts(/^(Today|Yesterday|11:00 PM)$/)).toEqual([
      'Today',
      'Yesterday',
      '11:00\u00a0PM',
    ]);
  });
});

describe('deleting', () => {
  it('is available as an accessibility action', async () => {
    const device = await createDevice();
    await createNoteFixture(device);
    await openTimeline(device);

    const noteCard = screen.getByRole('button', { name: /Rough morning/ });
    await act(async () => {
      fireEvent(noteCard, 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      });
    });
    await advanceTimers();

    expect(screen.queryByText('Rough morning')).toBeNull();
  });

  it('removes both rows of a swiped session', async () => {
    const device = await createDevice();
    const { id: memberId } = await createMemberFixture(device);
    await createSessionFixture(device, { memberId });
    await openTimeline(device);

    await swipeRow('Wren left after 1h');

    expect(listRowTexts(/^Wren .+/)).toEqual([]);
  });

  it('reopens a swiped open session on Undo', async () => {
    const device = await createDeviceWithFronter();
    await openTimeline(device);
    await swipeRow('Wren started fronting');

    await pressButton('Undo');

    expect(await listOpenSessions(device.database)).toHaveLength(1);
  });

  it('keeps the note and reports a failed write', async () => {
    const device = await createDevice();
    await createNoteFixture(device);
    await openTimeline(device);
    failStatements(device, /update "notes"/);

    await swipeRow('Rough morning');

    expect(screen.getByText('Rough morning')).toBeOnTheScreen();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('paging', () => {
  // The row and list heights that the Jest setup reports to FlashList.
  const ROW_HEIGHT = 90;
  const LIST_SIZE = { width: 390, height: 844 };

  const scrollToRow = async (rowIndex: number) => {
    const [row] = screen.getAllByText(/^Note \d+$/);
    await act(async () => {
      fireEvent.scroll(row, {
        nativeEvent: {
          contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
          contentSize: LIST_SIZE,
          layoutMeasurement: LIST_SIZE,
        },
      });
    });
    await advanceTimers();
  };

  const openTimelineWithTwoPages = async () => {
    const device = await createDevice();
    for (let noteNumber = 1; noteNumber <= 55; noteNumber += 1) {
      await createNoteFixture(device, {
        body: `Note ${noteNumber}`,
        at: device.clock.getTime() - noteNumber * MINUTE_MS,
      });
    }
    await openTimeline(device);
    return device;
  };

  it('continues across the page boundary without a gap or a repeat', async () => {
    await openTimelineWithTwoPages();

    await scrollToRow(47);

    expect(listRowTexts(/^Note (49|50|51|52)$/)).toEqual([
      'Note 49',
      'Note 50',
      'Note 51',
      'Note 52',
    ]);
  });

  it('keeps the loaded pages after a deletion', async () => {
    await openTimelineWithTwoPages();
    await scrollToRow(47);

    await swipeRow('Note 53');

    expect(listRowTexts(/^Note 5[234]$/)).toEqual(['Note 52', 'Note 54']);
  });

  it('loads a failed page on Try again', async () => {
    const device = await openTimelineWithTwoPages();
    const removeFault = failStatements(device, PAGE_QUERY);
    await scrollToRow(47);
    removeFault();

    await pressButton('Try again');

    expect(screen.getByText('Note 51')).toBeOnTheScreen();
  });
});
