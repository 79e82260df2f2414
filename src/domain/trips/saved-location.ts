import { z } from 'zod';
import type { Coordinates } from '../coordinates';
import { createTextField } from '../form-fields';

/** Positions this close are one location. It allows for GPS error and for parking down the street. */
export const LOCATION_RADIUS_KM = 0.2;

export const MAX_LOCATION_NAME_LENGTH = 200;

/** Trips hold a copy of `name`, so that the log outlives the location. */
export interface SavedLocation extends Coordinates {
  id: string;
  name: string;
}

export const locationNameField = createTextField(MAX_LOCATION_NAME_LENGTH);

export const locationFormSchema = z.object({ name: locationNameField });
