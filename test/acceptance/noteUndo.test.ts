import { screen } from '@testing-library/react-native';
import { findNote } from '@withal/core/notes';
import { createNoteFixture } from '../factories/notes';
import { openTab, pressButton, renderApp } from '../support/app';
import { createDevice } from '../support/device';
import { swipeRow } from '../support/timeline';

it('restores a swiped note on Undo', async () => {
  const device = await createDevice();
  const note = await createNoteFixture(device, { body: 'Rough morning' });
  await renderApp(device);
  await openTab('Timeline');
  await swipeRow('Rough morning');
  expect(screen.queryByText('Rough morning')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText('Rough morning')).toBeOnTheScreen();
  expect(await findNote(device.database, note.id)).toMatchObject({
    at: note.at,
    deletedAt: null,
  });
});
