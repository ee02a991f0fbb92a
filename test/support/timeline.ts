import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, openTab, pressButton, renderApp } from './app';

/** Launches the app and opens the Timeline tab. */
export const openTimeline = async (device) => {
  await renderApp(device);
  await openTab('Timeline');
};

/** Launches the app and starts a note from the Timeline. */
export const openNewNote = async (device) => {
  await openTimeline(device);
  await pressButton('Add');
  await pressButton('Note');
};

/** Completes a swipe on the Timeline row that contains this text. */
export const swipeRow = async (text: string | RegExp) => {
  const rowText = screen.getByText(text);
  await act(async () => {
    fireEvent(rowText, 'swipeableOpen');
  });
  await advanceTimers();
};

const getTextContent = (node): string =>
  typeof node === 'string' ? node : node.children.map(getTextContent).join('');

const getRowIndex = (node): number =>
  node.props.item === undefined ? getRowIndex(node.parent) : node.props.index;

/** The matching texts in list order. Recycling makes the tree order differ. */
export const listRowTexts = (pattern: RegExp) =>
  screen
    .queryAllByText(pattern)
    .sort((left, right) => getRowIndex(left) - getRowIndex(right))
    .map(getTextContent);
