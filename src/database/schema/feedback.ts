import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { FEEDBACK_STATUSES } from '../../domain/feedback';

export const feedback = sqliteTable('feedback', {
  id: text().primaryKey(),
  text: text().notNull(),
  appVersion: text().notNull(),
  status: text({ enum: FEEDBACK_STATUSES }).notNull(),
  createdAt: integer().notNull(),
  sentAt: integer(),
});
