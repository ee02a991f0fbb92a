import { openTab, pressButton, renderApp } from './app';

/** Launches the app and opens the detail screen of the member named Wren. */
export const renderMemberDetail = async (device) => {
  await renderApp(device);
  await openTab('Members');
  await pressButton(/^Wren/);
};

export const openRecentlyDeleted = async () => {
  await pressButton('Settings');
  await pressButton(/^Recently Deleted/);
};
