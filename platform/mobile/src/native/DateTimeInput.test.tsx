import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimeInput } from './DateTimeInput';

it('passes the mode, value and maximum to the native view', () => {
  render(
    <DateTimeInput
      mode="datetime"
      value={60_000}
      maximum={180_000}
      onChange={jest.fn()}
    />,
  );

  expect(screen.root.props).toMatchObject({
    mode: 'datetime',
    date: 60_000,
    maximumDate: 180_000,
  });
});

it('reports a selection in epoch milliseconds', () => {
  const onChange = jest.fn();
  render(
    <DateTimeInput
      mode="datetime"
      value={60_000}
      maximum={180_000}
      onChange={onChange}
    />,
  );

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: 120_000 } });

  expect(onChange).toHaveBeenCalledWith(120_000);
});
