import {
  customType,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const backupObjects = pgTable('backup_objects', {
  name: text('name').primaryKey(),
  /** Random for each write, and quoted as in the header. */
  etag: text('etag').notNull(),
  version: integer('version').notNull(),
  size: integer('size').notNull(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
});

export type BackupObject = typeof backupObjects.$inferSelect;

/** pg buffers a whole value several times, so a body is split across rows. */
export const backupChunks = pgTable(
  'backup_chunks',
  {
    objectName: text('object_name')
      .notNull()
      .references(() => backupObjects.name, { onDelete: 'cascade' }),
    chunkIndex: integer('chunk_index').notNull(),
    data: bytea('data').notNull(),
  },
  (table) => [primaryKey({ columns: [table.objectName, table.chunkIndex] })],
);
