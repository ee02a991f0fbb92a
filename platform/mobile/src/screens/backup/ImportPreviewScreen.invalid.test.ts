import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { AVATAR_BYTES } from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createMemberRecord,
  createNoteRecord,
  createRelationshipRecord,
  createSessionRecord,
} from '@withal/test/factories/backupFile';
import { pressButton, renderApp } from '@withal/test/support/app';
import {
  createDocument,
  getHeading,
  pickBackupFile,
  pickDocuments,
} from '@withal/test/support/backup';
import { createNewDevice } from '@withal/test/support/device';

const MEMBER = createMemberRecord({ name: 'Wren' });
const PNG_BASE64 = 'iVBORw0KGgo=';

const createBackupDocument = (fields = {}) =>
  createDocument(createBackupFile(fields));

let device;

beforeEach(async () => {
  device = await createNewDevice();
  await renderApp(device);
});

it.each([
  ['plain text', [createDocument('Dear diary')], /isn’t JSON/],
  ['an empty file', [createDocument('')], /is empty/],
  [
    'a binary file',
    [{ name: 'a.jpg', bytes: AVATAR_BYTES }],
    /isn’t a text file/,
  ],
  ['truncated JSON', [createDocument('{"format": "parts-b')], /cut short/],
  ['other JSON', [createDocument([1, 2])], /isn’t a Withal backup/],
  ['a newer version', [createBackupDocument({ version: 2 })], /Update the app/],
  [
    'an oversized file',
    { status: 'tooLarge', name: 'video.mp4', size: 50_000_001 },
    /over 50 MB/,
  ],
  [
    'a missing volume',
    [createBackupDocument({ volume: { index: 1, count: 2 } })],
    /File 2 of 2 is missing/,
  ],
  [
    'a duplicate volume',
    [createBackupDocument(), createBackupDocument()],
    /Choose each file once/,
  ],
  [
    'files of two backups',
    [
      createBackupDocument(),
      createBackupDocument({ exportedAt: '2027-01-01T00:00:00Z' }),
    ],
    /from a different backup/,
  ],
])('names the cause for %s', async (_, selection, expectedCause) => {
  await pickDocuments(device, selection);

  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
});

it.each([
  ['Member 2 · Name', 'This is missing or empty.', { name: ' ' }],
  [
    'Member 2 (Ash) · Pronouns',
    'This is longer than 40 characters.',
    { pronouns: 'x'.repeat(41) },
  ],
  ['Member 2 (Ash) · ID', 'This isn’t a valid ID.', { id: '7' }],
  [
    'Member 2 (Ash) · ID',
    'An earlier item has the same ID.',
    { id: MEMBER.id },
  ],
  [
    'Member 2 (Ash) · Colour',
    'This isn’t a colour code like #2FA69A.',
    { color: 'teal' },
  ],
  [
    'Member 2 (Ash) · Date created',
    'This isn’t a date and time that Withal can read.',
    { createdAt: 'Monday' },
  ],
  [
    'Member 2 (Ash) · Date changed',
    'This time has no time zone.',
    { updatedAt: '2027-01-01T09:00:00' },
  ],
  [
    'Member 2 (Ash) · Photo',
    'This photo isn’t a JPEG image.',
    { avatarData: PNG_BASE64 },
  ],
  [
    'Member 2 (Ash) · Photo',
    'This photo is over 15 MB.',
    { avatarData: '/9j/'.repeat(5_000_001) },
  ],
])('lists "%s" with "%s"', async (expectedLocation, expectedCause, fields) => {
  const members = [MEMBER, createMemberRecord({ name: 'Ash', ...fields })];

  await pickBackupFile(device, createBackupFile({ members }));

  expect(screen.getByText(expectedLocation)).toBeOnTheScreen();
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
});

it.each([
  [
    'System profile · Date created',
    'This is missing or empty.',
    { profile: { id: 'profile', name: 'Harbor' } },
  ],
  ['List of notes', 'This is missing or empty.', { notes: undefined }],
  [
    'Session 1 · Member',
    'This member isn’t in the backup.',
    { sessions: [createSessionRecord({ memberId: randomUUID() })] },
  ],
  [
    'Session 1 · End',
    'The end has to be after the start.',
    {
      sessions: [
        createSessionRecord({
          memberId: MEMBER.id,
          endAt: '2026-01-01T00:00:00Z',
        }),
      ],
    },
  ],
  [
    'Relationship 1 · Second member',
    'A relationship needs two different members.',
    {
      relationships: [
        createRelationshipRecord({
          sourceMemberId: MEMBER.id,
          targetMemberId: MEMBER.id,
        }),
      ],
    },
  ],
  [
    'Note 1 (Dentist) · Mood',
    'This isn’t a value that Withal can use.',
    { notes: [createNoteRecord({ title: 'Dentist', mood: 6 })] },
  ],
])('lists "%s" with "%s"', async (expectedLocation, expectedCause, fields) => {
  const file = createBackupFile({ members: [MEMBER], ...fields });

  await pickBackupFile(device, file);

  expect(screen.getByText(expectedLocation)).toBeOnTheScreen();
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
});

it('lists the first 20 problems and counts the rest', async () => {
  const notes = Array.from({ length: 23 }, () =>
    createNoteRecord({ body: '' }),
  );

  await pickBackupFile(device, createBackupFile({ notes }));

  expect(screen.getAllByText('This is missing or empty.')).toHaveLength(20);
  expect(screen.getByText('And 3 more problems')).toBeOnTheScreen();
});

it('names the invalid file of a selection', async () => {
  await pickDocuments(device, [
    createBackupDocument(),
    createDocument('Dear diary', 'diary.txt'),
  ]);

  expect(getHeading('diary.txt')).toBeOnTheScreen();
});

it('previews another file after an invalid one', async () => {
  await pickBackupFile(device, 'Dear diary');
  device.documentPicker.selection = [createBackupDocument()];

  await pressButton('Choose another file');

  expect(screen.getByRole('button', { name: 'Merge' })).toBeOnTheScreen();
});

it('reports a file that the picker cannot copy', async () => {
  jest.spyOn(device.fileStore, 'writeFile').mockRejectedValue(new Error());

  await pickBackupFile(device, createBackupFile());

  expect(getHeading('That file didn’t open')).toBeOnTheScreen();
});

it('reports a file that cannot be read', async () => {
  jest.spyOn(device.fileStore, 'readFile').mockRejectedValue(new Error());

  await pickBackupFile(device, createBackupFile());

  expect(getHeading('This backup couldn’t be read')).toBeOnTheScreen();
});
