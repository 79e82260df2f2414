import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../components/button';
import { NavigationAppSheet } from '../../components/navigation-app-sheet';
import { useToast } from '../../components/toast';
import type { NavigationApp } from '../../domain/routes/navigation-apps';
import type { Route, RouteRequest } from '../../domain/routes/route';
import { selectWaypoints } from '../../domain/routes/waypoints';
import { useInstalledNavigationApps } from '../../hooks/use-navigation-apps';
import { useServices } from '../../hooks/use-services';
import type { RouteChoice } from '../../services/routes';

interface Props {
  request: RouteRequest;
  startsAtCurrentPosition: boolean;
  destinationLabel: string;
  routes: Route[];
  selectedRoute: Route;
}

function buildRouteChoice({ request, routes, selectedRoute, ...props }: Props): RouteChoice {
  const otherPaths = routes.filter((route) => route !== selectedRoute).map((route) => route.path);
  return {
    route: selectedRoute,
    destinationLabel: props.destinationLabel,
    currency: request.currency,
    handoff: {
      origin: props.startsAtCurrentPosition ? null : request.origin,
      destination: request.destination,
      avoidTolls: request.avoidTolls || (!selectedRoute.hasToll && routes.some((route) => route.hasToll)),
      waypoints: selectWaypoints(selectedRoute.path, otherPaths),
    },
  };
}

export function HandoffButton(props: Props) {
  const { routes } = useServices();
  const apps = useInstalledNavigationApps();
  const showToast = useToast();
  const [choice, setChoice] = useState<RouteChoice | null>(null);
  const handOffRoute = useMutation({
    mutationFn: async (selection: { app: NavigationApp; choice: RouteChoice }) => {
      setChoice(null);
      const result = await routes.handOffRoute(selection.app, selection.choice);
      if (result.kind === 'not-opened') showToast(`Couldn’t open ${selection.app.name}`);
    },
  });

  return (
    <>
      <Button
        label="Drive with…"
        icon="navigation-variant"
        onPress={() => setChoice(buildRouteChoice(props))}
      />
      {choice && (
        <NavigationAppSheet
          apps={apps}
          plannedHandoff={choice.handoff}
          onSelect={(app) => handOffRoute.mutate({ app, choice })}
          onDismiss={() => setChoice(null)}
        />
      )}
    </>
  );
}
