import { skipToken, useQuery } from '@tanstack/react-query';
import type Big from 'big.js';
import { useState } from 'react';
import { rankRoutes, type RouteOrder } from '../../domain/routes/rank-routes';
import type { Route, RouteRequest } from '../../domain/routes/route';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useCurrentFuelPrice } from '../../hooks/use-current-fuel-price';
import { useServices } from '../../hooks/use-services';

export type RoutePlan = ReturnType<typeof useRoutePlan>;

/** Searches routes for `request`, and ranks them with the user's own toll prices and selection. */
export function useRoutePlan(request: RouteRequest | null, vehicle: Vehicle) {
  const services = useServices();
  const fuelPrice = useCurrentFuelPrice(vehicle.fuelGrade);
  const [order, setOrder] = useState<RouteOrder>('cost');
  // Both are keyed by the found route itself, so neither carries over to another search.
  const [typedTolls, setTypedTolls] = useState(new Map<Route | undefined, Big>());
  const [chosenRoute, setChosenRoute] = useState<Route>();

  const search = useQuery({
    queryKey: ['routes', request],
    queryFn: request ? () => services.routes.findRoutes(request) : skipToken,
    refetchOnWindowFocus: (query) => query.state.data?.kind !== 'found',
    structuralSharing: false,
  });

  const foundRoutes = search.data?.kind === 'found' ? search.data.routes : [];
  const routes = rankRoutes(
    foundRoutes.map((route) => ({ ...route, tollPrice: typedTolls.get(route) ?? route.tollPrice })),
    { ratedLPer100: vehicle.ratedLPer100, pricePerLitre: fuelPrice?.pricePerLitre ?? null },
    order,
  );

  return {
    search,
    routes,
    isFuelPriceMissing: fuelPrice === null,
    order,
    setOrder,
    selectedRoute: routes.find(({ index }) => foundRoutes[index] === chosenRoute) ?? routes[0],
    selectRoute: (index: number) => setChosenRoute(foundRoutes[index]),
    isTollEditable: (index: number) => foundRoutes[index]?.hasToll && foundRoutes[index].tollPrice === null,
    setTollPrice: (index: number, tollPrice: Big) =>
      setTypedTolls(new Map(typedTolls).set(foundRoutes[index], tollPrice)),
  };
}
