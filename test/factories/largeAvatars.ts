import { createMemberFixture } from './members';
import { setAvatarBytes } from './photo';

const AVATAR_BYTE_COUNT = 10_000_000;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/**
 * Adds 40 MB of avatars, so that an export has two volumes. The members are
 * dormant, which keeps Home from decoding the files.
 */
export const addLargeAvatarMembers = async (context) => {
  const bytes = new Uint8Array(AVATAR_BYTE_COUNT);
  bytes.set(JPEG_SIGNATURE);
  for (const name of ['Ash', 'Bo', 'Iris', 'Juno']) {
    const { id } = await createMemberFixture(context, {
      name,
      isDormant: true,
    });
    await setAvatarBytes(context, id, bytes);
  }
};
