import type { PlannedRoute } from '../domain/routes/route';
import type { Database, Statement } from './database';
import { plannedRoutes } from './schema/planned-routes';

export async function selectPlannedRoute(database: Database): Promise<PlannedRoute | null> {
  const [plannedRoute] = await database.select().from(plannedRoutes);
  return plannedRoute ?? null;
}

export function deletePlannedRoute(database: Database): Statement {
  return database.delete(plannedRoutes);
}

export function replacePlannedRoute(database: Database, plannedRoute: PlannedRoute): Statement[] {
  return [deletePlannedRoute(database), database.insert(plannedRoutes).values(plannedRoute)];
}
