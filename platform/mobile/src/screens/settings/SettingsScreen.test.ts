import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from '@withal/test/support/app';
import { createDevice } from '@withal/test/support/device';

beforeEach(async () => {
  await renderApp(await createDevice());
  await pressButton('Settings');
});

it('shows the app version', () => {
  expect(screen.getByText('Withal 1.0.0')).toBeOnTheScreen();
});

it('says that a phone backup does not include the data', () => {
  expect(screen.getByText(/backup doesn’t include Withal/)).toBeOnTheScreen();
});

it('shows a changed system name on Home', async () => {
  await pressButton('Harbor');
  await enterText('System name', 'Lighthouse');
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Lighthouse' })).toBeOnTheScreen();
});

it('opens the disclaimer', async () => {
  await pressButton('Disclaimer and support');

  expect(
    screen.getByText(/not diagnosis, treatment, therapy/),
  ).toBeOnTheScreen();
});
