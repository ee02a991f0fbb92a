import { readFileSync, renameSync } from 'node:fs';
import { DAY_MS } from '@withal/common';
import { PHOTO_BASE64 } from '@withal/test/factories/photo';
import {
  createCoreServices,
  createTestContext,
} from '@withal/test/support/context';
import { expect, it, vi } from 'vitest';
import {
  archiveMember,
  createMember,
  deleteMemberPermanently,
  deleteUnreferencedAvatars,
  findMember,
  getAvatarDirectory,
  resolveAvatarPath,
  updateMember,
  writeAvatarFile,
} from '.';
import { openCoreContext } from '../launch';
import { purgeExpiredRecords } from '../retention';

const MEMBER_INPUT = { name: 'Wren', color: '#2fa69a' };
const PHOTO = { type: 'replace', jpegBase64: PHOTO_BASE64 };
const OTHER_PHOTO = { type: 'replace', jpegBase64: '/9j/2Q==' };

const createMemberWithPhoto = async () => {
  const context = await createTestContext();
  const memberId = await createMember(context, MEMBER_INPUT, PHOTO);
  return { context, memberId };
};

const readAvatarBase64 = async ({ database, fileStore }, memberId) => {
  const { avatarPath } = await findMember(database, memberId);
  return readFileSync(resolveAvatarPath(fileStore, avatarPath), 'base64');
};

const listAvatarContents = async ({ fileStore }) => {
  const files = await fileStore.listDirectory(getAvatarDirectory(fileStore));
  return files.map(({ path }) => readFileSync(path, 'base64'));
};

it('keeps the bytes of the photo through 20 saves', async () => {
  const { context, memberId } = await createMemberWithPhoto();

  for (let saveCount = 0; saveCount < 20; saveCount += 1) {
    await updateMember(context, memberId, MEMBER_INPUT);
  }

  expect(await readAvatarBase64(context, memberId)).toBe(PHOTO.jpegBase64);
});

it('reads the photo after the container path has changed', async () => {
  const context = await openCoreContext(await createCoreServices());
  const memberId = await createMember(context, MEMBER_INPUT, PHOTO);
  await context.database.destroy();
  const movedServices = await createCoreServices();
  renameSync(
    context.fileStore.privateDirectory,
    movedServices.fileStore.privateDirectory,
  );

  const movedContext = await openCoreContext(movedServices);

  expect(await readAvatarBase64(movedContext, memberId)).toBe(PHOTO.jpegBase64);
});

it('keeps only the new file when the photo is replaced', async () => {
  const { context, memberId } = await createMemberWithPhoto();

  await updateMember(context, memberId, MEMBER_INPUT, OTHER_PHOTO);

  expect(await listAvatarContents(context)).toEqual([OTHER_PHOTO.jpegBase64]);
});

it('deletes the file when the photo is removed', async () => {
  const { context, memberId } = await createMemberWithPhoto();

  await updateMember(context, memberId, MEMBER_INPUT, { type: 'remove' });

  expect(await listAvatarContents(context)).toEqual([]);
});

it('keeps the previous photo when the new file cannot be written', async () => {
  const { context, memberId } = await createMemberWithPhoto();
  vi.spyOn(context.fileStore, 'writeFile').mockRejectedValue(
    new Error('ENOSPC'),
  );

  await expect(
    updateMember(context, memberId, MEMBER_INPUT, OTHER_PHOTO),
  ).rejects.toThrow('ENOSPC');

  expect(await readAvatarBase64(context, memberId)).toBe(PHOTO.jpegBase64);
});

it('deletes a file that no member references', async () => {
  const { context } = await createMemberWithPhoto();
  await writeAvatarFile(context, new Uint8Array([1, 2, 3]));

  await deleteUnreferencedAvatars(context);

  expect(await listAvatarContents(context)).toEqual([PHOTO.jpegBase64]);
});

it('keeps the file of an archived member', async () => {
  const { context, memberId } = await createMemberWithPhoto();
  await archiveMember(context, memberId);

  await deleteUnreferencedAvatars(context);

  expect(await readAvatarBase64(context, memberId)).toBe(PHOTO.jpegBase64);
});

it('deletes the file of a permanently deleted member', async () => {
  const { context, memberId } = await createMemberWithPhoto();
  await archiveMember(context, memberId);

  await deleteMemberPermanently(context, memberId);

  expect(await listAvatarContents(context)).toEqual([]);
});

it('deletes the file of a purged member', async () => {
  const { context, memberId } = await createMemberWithPhoto();
  await archiveMember(context, memberId);
  context.clock.advanceTime(30 * DAY_MS);

  await purgeExpiredRecords(context);

  expect(await listAvatarContents(context)).toEqual([]);
});
