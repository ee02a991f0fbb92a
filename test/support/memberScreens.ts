import { openTab, pressButton, renderApp } from './app';

export const launchMembersTab = async (device) => {
  await renderApp(device);
  await openTab('Members');
};

export const launchMemberDetail = async (device, memberName: string) => {
  await launchMembersTab(device);
  await pressButton(new RegExp(memberName));
};

export const launchMemberEditor = async (device, memberName: string) => {
  await launchMemberDetail(device, memberName);
  await pressButton('Edit');
};

export const launchNewMemberEditor = async (device) => {
  await launchMembersTab(device);
  await pressButton('New member');
};
