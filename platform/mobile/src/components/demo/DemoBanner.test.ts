import { screen } from '@testing-library/react-native';
import { hasDemoData } from '@withal/core/demo';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@withal/test/support/app';
import { createNewDevice } from '@withal/test/support/device';

const startWithDemoData = async () => {
  const device = await createNewDevice();
  await renderApp(device);
  await pressButton('Load demo data');
  return device;
};

it('shows Home with the banner after Load demo data', async () => {
  await startWithDemoData();

  expect(screen.getByRole('heading', { name: 'My system' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Remove demo data' }),
  ).toBeOnTheScreen();
});

it('keeps the demo data when the removal is cancelled', async () => {
  const device = await startWithDemoData();
  await pressButton('Remove demo data');

  await pressButton('Cancel');

  expect(await hasDemoData(device.database)).toBe(true);
});

it('counts the sessions that the user recorded in the confirmation', async () => {
  await startWithDemoData();
  const [inactiveTile] = screen.getAllByRole('switch', { checked: false });
  await pressControl('switch', inactiveTile.props.accessibilityLabel);

  await pressButton('Remove demo data');

  expect(
    screen.getByText(/1 session you recorded for demo members/),
  ).toBeOnTheScreen();
});

it('counts an edited demo note in the confirmation', async () => {
  await startWithDemoData();
  await openTab('Timeline');
  await pressButton(/^Side by side/);
  await enterText('Note', 'My own words');
  await pressButton('Save');
  await openTab('Home');

  await pressButton('Remove demo data');

  expect(screen.getByText(/1 demo note you edited/)).toBeOnTheScreen();
});

it('hides the banner after a removal from Settings', async () => {
  await startWithDemoData();
  await pressButton('Settings');
  await pressButton('Remove demo data');
  await pressButton('Remove');

  await pressButton('Back');

  expect(screen.queryByText('Remove demo data')).toBeNull();
});
