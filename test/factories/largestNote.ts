import { MAX_LENGTH, MINUTE_MS } from '@withal/common';
import { insertDataSet } from './dataSet';
import { createMemberFixture } from './members';
import { createNoteFixture } from './notes';
import { createSessionFixture } from './sessions';
import { LONG_NAME } from './text';

const TITLE = 'Everything we want to remember. ';
const PARAGRAPH =
  'We walked the long way home and talked about the week. Nobody was in a hurry.\n\n';
const LAST_SENTENCE = ' Then a kingfisher flew past the bridge.';

/** Creates 500 members, and a note of the maximum length that tags them all. */
export const createLargestNoteFixture = async (context) => {
  const { members } = await insertDataSet(context, {
    memberCount: 499,
    sessionCount: 2_000,
    noteCount: 200,
    yearCount: 1,
  });
  const member = await createMemberFixture(context, { name: LONG_NAME });
  await createSessionFixture(context, {
    memberId: member.id,
    endAt: context.clock.getTime() - MINUTE_MS,
  });
  return createNoteFixture(context, {
    title: ''.padEnd(MAX_LENGTH.noteTitle, TITLE),
    body: LAST_SENTENCE.padStart(MAX_LENGTH.noteBody, PARAGRAPH),
    memberIds: [member, ...members].map(({ id }) => id),
    mood: 1,
  });
};
