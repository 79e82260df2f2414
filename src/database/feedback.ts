import { desc, eq, ne } from 'drizzle-orm';
import type { Feedback } from '../domain/feedback';
import { PAGE_SIZE, type Database, type Statement } from './database';
import { feedback } from './schema/feedback';

export async function selectRecentFeedback(database: Database): Promise<Feedback[]> {
  return database.select().from(feedback).orderBy(desc(feedback.createdAt)).limit(PAGE_SIZE);
}

export async function selectUnsentFeedback(database: Database): Promise<Feedback[]> {
  return database.select().from(feedback).where(ne(feedback.status, 'sent')).orderBy(feedback.createdAt);
}

export async function isFeedbackStored(database: Database, id: string): Promise<boolean> {
  const rows = await database.select({ id: feedback.id }).from(feedback).where(eq(feedback.id, id));
  return rows.length > 0;
}

export function insertFeedback(database: Database, item: Feedback): Statement {
  return database.insert(feedback).values(item);
}

export function updateFeedback(database: Database, id: string, changes: Partial<Feedback>): Statement {
  return database.update(feedback).set(changes).where(eq(feedback.id, id));
}
