import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  enterText,
  pressButton,
} from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';
import { delayStatements } from '@withal/test/support/sqlFaults';
import { openNewNote } from '@withal/test/support/timeline';

const WRITE_DELAY_MS = 500;

describe('while a save is pending', () => {
  beforeEach(async () => {
    const device = await createDevice();
    await openNewNote(device);
    await enterText('Note', 'Rough morning');
    delayStatements(device, /insert into "notes"/, WRITE_DELAY_MS);
    await pressButton('Save');
  });

  it('closes an editor that a picker covered, once the picker closes', async () => {
    await pressButton('Tag members');
    await advanceTimers(WRITE_DELAY_MS);

    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
  });

  it('dismisses the close confirmation when the save finishes', async () => {
    await pressButton('Close');

    await advanceTimers(WRITE_DELAY_MS);

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
  });
});
