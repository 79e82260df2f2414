import type { Control } from 'react-hook-form';
import type { TripFormInput, TripFormOutput } from '../../domain/trips/trip-form';

export type TripControl = Control<TripFormInput, unknown, TripFormOutput>;
