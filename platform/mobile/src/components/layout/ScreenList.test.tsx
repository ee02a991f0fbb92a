import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ScreenList } from './ScreenList';

const createList = (items) => (
  <ScreenList data={items} renderItem={({ item }) => <Text>{item}</Text>} />
);

const findLayoutHandler = (element) =>
  element.props.onLayout ?? findLayoutHandler(element.parent);

it('ignores the layout event of a row that was removed', () => {
  jest.useFakeTimers();
  render(createList(['first', 'second']));
  const onLayout = findLayoutHandler(screen.getByText('second'));

  screen.rerender(createList(['first']));

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 390, height: 90 } } }),
  ).not.toThrow();
});
