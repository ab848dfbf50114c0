export const GeocodePrecision = {
  /** The position of the requested house number. */
  Address: 'address',
  /** The position of the nearest house number in the index. */
  NearestNumber: 'nearestNumber',
  /** The middle of the street. */
  Street: 'street',
  /** A market, beach, park or venue. */
  Place: 'place',
} as const;
export type GeocodePrecision = (typeof GeocodePrecision)[keyof typeof GeocodePrecision];
