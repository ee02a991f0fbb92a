import { statSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { MAX_BACKUP_BYTES } from '@withal/common';
import { addAvatars, dumpTables } from '@withal/test/factories/backupDevice';
import { getValidBackup } from '@withal/test/factories/backupFile';
import { DATA_SETS, insertDataSet } from '@withal/test/factories/dataSet';
import { createTestContext } from '@withal/test/support/context';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import {
  exportBackup,
  exportBackupBytes,
  importBackup,
  readBackupFiles,
} from '.';

describe('ten years of 500 members with photos', () => {
  let source;
  let files;

  beforeAll(async () => {
    source = await createTestContext();
    await insertDataSet(source, DATA_SETS.large);
    await addAvatars(source);
    ({ files } = await exportBackup(source, { includeDemo: true }));
  });

  it('is exported as numbered files', () => {
    expect(files.map(({ name }) => name)).toEqual([
      'withal-backup-2027-01-08-1-of-2.json',
      'withal-backup-2027-01-08-2-of-2.json',
    ]);
  });

  it('has no file above the limit', () => {
    const sizes = files.map(({ path }) => statSync(path).size);

    expect(Math.max(...sizes)).toBeLessThan(MAX_BACKUP_BYTES);
  });

  it('is imported whole, in any file order', async () => {
    const target = await createTestContext();
    const omittedColumns = ['lastExportAt', 'purgeAt'];

    const result = await readBackupFiles(target.fileStore, files.toReversed());
    await importBackup(target, getValidBackup(result), { mode: 'replace' });

    // toEqual would take minutes to print a difference of this size.
    const expectedTables = await dumpTables(source, omittedColumns);
    const tables = await dumpTables(target, omittedColumns);
    const differingTables = Object.keys(tables).filter(
      (table) => !isDeepStrictEqual(tables[table], expectedTables[table]),
    );
    expect(differingTables).toEqual([]);
  });

  it('is rejected for Cloud Save before all of it is serialized', async () => {
    const onProgress = vi.fn();

    const result = await exportBackupBytes(source, {
      includeDemo: true,
      onProgress,
    });

    expect(result).toEqual({ status: 'tooLarge' });
    expect(onProgress).not.toHaveBeenCalledWith(1);
  });
});
