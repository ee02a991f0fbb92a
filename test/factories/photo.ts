import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { findMember, updateMember } from '@withal/core/members';
import { createMemberFixture } from './members';

// Jest has no import.meta and Playwright no __dirname. Both run from the root.
export const PHOTO_PATH = resolve('test/fixtures/avatar.jpg');
export const PHOTO_BASE64 = readFileSync(PHOTO_PATH, 'base64');

export const createMemberWithPhotoFixture = async (context, fields = {}) => {
  const member = await createMemberFixture(context, fields);
  await updateMember(context, member.id, member, {
    type: 'replace',
    jpegBase64: PHOTO_BASE64,
  });
  return findMember(context.database, member.id);
};
