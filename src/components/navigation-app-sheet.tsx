import type { Handoff, NavigationApp } from '../domain/routes/navigation-apps';
import { EmptyState } from './empty-state';
import { ListRow } from './list-row';
import { Section } from './section';
import { Sheet } from './sheet';

interface Props {
  apps: NavigationApp[];
  /** The planned route, if the user chose one. Each app then says how much of it carries over. */
  plannedHandoff?: Handoff;
  onSelect: (app: NavigationApp) => void;
  onDismiss: () => void;
}

function describeHandoff(app: NavigationApp, { avoidTolls, waypoints }: Handoff): string {
  if (app.acceptsWaypoints && waypoints.length > 0) {
    return avoidTolls ? 'Steered along this route, avoiding tolls' : 'Steered along this route';
  }
  if (!avoidTolls) return 'Picks its own route';
  return app.acceptsAvoidTolls
    ? 'Avoids tolls, but picks its own route'
    : 'Picks its own route, which may have tolls';
}

export function NavigationAppSheet({ apps, plannedHandoff, onSelect, onDismiss }: Props) {
  return (
    <Sheet title="Drive with" onDismiss={onDismiss}>
      {apps.length === 0 ? (
        <EmptyState
          icon="navigation-variant-outline"
          title="No navigation app found"
          message="Install Google Maps or Waze, then try again."
        />
      ) : (
        <Section>
          {apps.map((app) => (
            <ListRow
              key={app.name}
              title={app.name}
              description={plannedHandoff && describeHandoff(app, plannedHandoff)}
              onPress={() => onSelect(app)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
