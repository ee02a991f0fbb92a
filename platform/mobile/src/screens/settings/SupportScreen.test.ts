import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '@withal/test/support/app';
import { createNewDevice } from '@withal/test/support/device';
import { Linking } from 'react-native';

beforeEach(async () => {
  await renderApp(await createNewDevice());
  await pressButton('Find support');
});

it.each([
  ['UK and Ireland', 'tel:116123'],
  ['Find A Helpline', 'https://findahelpline.com'],
])('opens %s as %s', async (rowTitle, expectedUrl) => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);

  await pressButton(rowTitle);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('names the number when the phone cannot place the call', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler'));

  await pressButton('Australia');

  expect(
    screen.getByText('This phone couldn’t open 13 11 14.'),
  ).toBeOnTheScreen();
});
