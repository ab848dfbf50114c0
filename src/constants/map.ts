import { LIMITS } from './contract.generated';

/** Plaça de l'Ajuntament. */
export const CITY_CENTER = { lat: 39.4699, lon: -0.3763 };

/** The bounds in which a plan can lie, and in which the camera stays. */
export const CITY_BOUNDS = {
  west: LIMITS.minLongitude,
  south: LIMITS.minLatitude,
  east: LIMITS.maxLongitude,
  north: LIMITS.maxLatitude,
};

/** From the old town to the Ciutat de les Arts: what the map shows first. */
export const CITY_CORE_BOUNDS = { west: -0.377, south: 39.461, east: -0.354, north: 39.481 };

export const MIN_ZOOM = 10;
export const MAX_ZOOM = 18;
export const NEIGHBOURHOOD_ZOOM = 14;
export const STREET_ZOOM = 15;
