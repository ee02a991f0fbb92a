import { MINUTE_MS } from '@withal/common';
import { backupFileArbitrary } from '@withal/test/factories/backupArbitraries';
import {
  createContextFromFile,
  dumpTables,
  exportBackupFile,
} from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createMemberRecord,
  importBackupFile,
} from '@withal/test/factories/backupFile';
import { OVERLAPPING_SESSIONS_QUERY } from '@withal/test/factories/sessions';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sql } from '../database';
import { toggleFronting } from '../sessions';

const PARAMETERS = { seed: 1, numRuns: 100 };

it('reproduces the data by export then import', () =>
  fc.assert(
    fc.asyncProperty(backupFileArbitrary, async (file) => {
      const source = await createContextFromFile(file);
      const expectedTables = await dumpTables(source);

      const target = await createContextFromFile(
        await exportBackupFile(source),
      );

      expect(await dumpTables(target)).toEqual(expectedTables);
    }),
    PARAMETERS,
  ));

it('changes nothing by merging a file a second time', () =>
  fc.assert(
    fc.asyncProperty(
      backupFileArbitrary,
      backupFileArbitrary,
      async (localFile, file) => {
        const context = await createContextFromFile(localFile);
        await importBackupFile(context, file, 'merge');
        const expectedTables = await dumpTables(context);
        context.clock.advanceTime(MINUTE_MS);

        await importBackupFile(context, file, 'merge');

        expect(await dumpTables(context)).toEqual(expectedTables);
      },
    ),
    PARAMETERS,
  ));

it('leaves no overlapping sessions of one member after Merge', () =>
  fc.assert(
    fc.asyncProperty(
      backupFileArbitrary,
      backupFileArbitrary,
      async (localFile, file) => {
        const context = await createContextFromFile(localFile);

        await importBackupFile(context, file, 'merge');

        const { rows } = await sql
          .raw(OVERLAPPING_SESSIONS_QUERY)
          .execute(context.database);
        expect(rows).toEqual([]);
      },
    ),
    PARAMETERS,
  ));

const togglesArbitrary = fc.array(
  fc.record({
    memberIndex: fc.nat(1),
    delayMs: fc.integer({ min: 1, max: 1e8 }),
  }),
  { minLength: 1 },
);

it.each([
  { origin: 'this device', isSameDevice: true },
  { origin: 'another device', isSameDevice: false },
])(
  'keeps all later sessions when an old file from $origin has an open one',
  ({ isSameDevice }) =>
    fc.assert(
      fc.asyncProperty(togglesArbitrary, async (toggles) => {
        const members = [createMemberRecord(), createMemberRecord()];
        const source = await createContextFromFile(
          createBackupFile({ members }),
        );
        await toggleFronting(source, members[0].id);
        const oldFile = await exportBackupFile(source);
        const target = isSameDevice
          ? source
          : await createContextFromFile(createBackupFile({ members }));
        for (const { memberIndex, delayMs } of toggles) {
          target.clock.advanceTime(delayMs);
          await toggleFronting(target, members[memberIndex].id);
        }
        const { sessions: laterSessions } = await dumpTables(target);

        await importBackupFile(target, oldFile, 'merge');

        const { sessions } = await dumpTables(target);
        expect(sessions).toEqual(expect.arrayContaining(laterSessions));
      }),
      PARAMETERS,
    ),
);
