import { screen } from '@testing-library/react-native';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import { getTimeAtHour } from '@withal/test/factories/sessions';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { listRowTexts, swipeRow } from '@withal/test/support/timeline';

/** Tags one note at each of the hours with Wren, and leaves one untagged. */
const openMemberDetail = async (hours: number[]) => {
  const device = await createDevice();
  const wren = await createMemberFixture(device);
  await createNoteFixture(device, { body: 'Written by someone else' });
  for (const hour of hours) {
    await createNoteFixture(device, {
      body: `Written at ${hour}`,
      at: getTimeAtHour(hour),
      memberIds: [wren.id],
    });
  }
  await renderApp(device);
  await openTab('Members');
  await pressButton(/Wren/);
};

describe('Member detail', () => {
  it('shows the three latest notes tagged with the member', async () => {
    await openMemberDetail([8, 9, 10, 11]);

    expect(
      screen.getAllByText(/^Written/).map(({ children }) => children[0]),
    ).toEqual(['Written at 11', 'Written at 10', 'Written at 9']);
  });

  it('says when the member has no notes', async () => {
    await openMemberDetail([]);

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  it('shows a note that was added from it', async () => {
    await openMemberDetail([]);

    await pressButton('Add note');
    await enterText('Note', 'Likes mint tea');
    await pressButton('Save');

    expect(screen.getByText('Likes mint tea')).toBeOnTheScreen();
  });
});

describe('See all', () => {
  it('lists every note tagged with the member', async () => {
    await openMemberDetail([8, 9, 10, 11]);

    await pressButton('See all notes');

    expect(listRowTexts(/^Written/)).toEqual([
      'Written at 11',
      'Written at 10',
      'Written at 9',
      'Written at 8',
    ]);
  });

  it('shows the empty state after the last note is deleted', async () => {
    await openMemberDetail([8]);
    await pressButton('See all notes');

    await swipeRow('Written at 8');

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });
});
