export const home = {
  title: 'Out in València',
  search: {
    placeholder: 'Search plans, places, creators',
    shortPlaceholder: 'Search plans',
  },
  seeAll: 'See all',
  seeAllOpenNow: 'See all places open now',
  endOfList: "That's everything for now",
  loadMoreFailed: "We couldn't load more plans.",
  empty: {
    today: {
      title: 'Nothing like that today',
      message: 'Try another day, or take a filter off to see more plans.',
    },
    weekend: {
      title: 'Nothing like that this weekend',
      message: 'Try other dates, or take a filter off to see more plans.',
    },
    nearMe: {
      title: 'Nothing like that near you',
      message: 'We looked within 2\u00A0km. Take a filter off to see more of the city.',
    },
    search: {
      title: 'No plans for that search',
      message: 'Check the spelling, or try a place, a neighbourhood or a creator.',
    },
    filters: {
      title: 'Nothing matches that',
      message: 'Take a filter off to see more plans.',
    },
    noPlans: {
      title: 'No plans yet',
      message: 'Local creators are working on them. Come back soon.',
    },
  },
  refresh: 'Refresh',
};
