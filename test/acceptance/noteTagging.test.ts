import { screen, within } from '@testing-library/react-native';
import { toggleFronting } from '@withal/core/sessions';
import { createMemberFixture } from '../factories/members';
import { enterText, openTab, pressButton, renderApp } from '../support/app';
import { createDevice } from '../support/device';
import { listRowTexts } from '../support/timeline';

it('puts a note from Home at the top of the Timeline, tagged with the fronter', async () => {
  const device = await createDevice();
  const ash = await createMemberFixture(device, { name: 'Ash' });
  await toggleFronting(device, ash.id);
  await renderApp(device);

  await pressButton('Add note');
  await enterText('Note', 'Rough morning');
  await pressButton('Save');
  await openTab('Timeline');

  expect(listRowTexts(/Rough morning|started fronting/)).toEqual([
    'Rough morning',
    'Ash started fronting',
  ]);
  const noteCard = screen.getByRole('button', { name: /Rough morning/ });
  expect(within(noteCard).getByText('Ash')).toBeOnTheScreen();
});
