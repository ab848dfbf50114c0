/**
 * Every input limit of the product. The OpenAPI file carries this object as `x-limits`, so the
 * app's forms use the same values. Lengths count Unicode code points.
 */
export const LIMITS = {
  titleLength: 100,
  venueNameLength: 100,
  recommendationLength: 200,
  addressLength: 200,
  bodyLength: 5000,
  displayNameLength: 50,
  bioLength: 1000,
  pitchLength: 1000,
  reasonLength: 1000,
  areaFocusLength: 100,
  reviewLength: 2000,
  searchQueryLength: 100,
  collectionNameLength: 40,
  emailLength: 254,
  deviceTokenLength: 255,
  reminderIdLength: 100,

  linksPerCreator: 5,
  linkLength: 300,

  minPrice: 0,
  maxPrice: 9999.99,
  minRating: 1,
  maxRating: 5,

  occurrencesPerPlan: 200,
  occurrenceYearsAhead: 2,
  openingHoursPerPlan: 28,

  minLatitude: 39.25,
  maxLatitude: 39.6,
  minLongitude: -0.5,
  maxLongitude: -0.25,

  photosPerPlan: 8,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,

  collectionsPerUser: 100,
  savedPlansPerUser: 2000,

  jsonBodyBytes: 256 * 1024,
  pageSize: 50,

  signInCodeLength: 6,
  signInCodeLifetimeSeconds: 600,
  signInAttemptsPerCode: 5,
  signInCodeIntervalSeconds: 30,
  signInCodesPerHour: 5,
} as const;
