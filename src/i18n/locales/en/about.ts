export const about = {
  title: 'Privacy and terms',
  tagline: 'Things to do in València, picked by people who live here.',
  badges: {
    free: 'Free',
    noAds: 'No ads',
    noTracking: 'No tracking',
  },
  sections: {
    privacy: 'What we store, and why',
    terms: 'Terms for posting',
    credits: 'Data credits',
  },
  topics: {
    account: {
      title: 'Your account',
      body: 'Your email, to send you sign-in codes, and a random ID for each phone you sign in on. Your name, settings, collections, follows and blocks, so you have them on any phone. Other people never see your email.',
    },
    posts: {
      title: 'What you post',
      body: 'Your reviews, published plans and creator page are public, with your name. Applications and reports are read only by our team.',
    },
    location: {
      title: 'Your location',
      body: "Used only with your permission, to show what's near you. It's rounded to about 100 metres before it reaches us, and we never store it.",
    },
    statistics: {
      title: 'No ads or tracking',
      body: "We don't follow you across apps or sell your data. Creators see daily totals of views, saves and calendar adds, with nothing about who made them.",
    },
    mapbox: {
      title: 'What Mapbox receives',
      body: "Mapbox draws the map, so it receives your IP address, the area you're viewing, basic details of your phone and an identifier to count sessions. We turn its telemetry off, and it gets nothing from your account or searches.",
    },
    phone: {
      title: 'On your phone',
      body: 'Recent and saved plans are kept on your phone, so you can read them offline. Signing out erases your saved plans and reminders from it.',
    },
    deletion: {
      title: 'Leave whenever you like',
      body: 'Delete your account from Profile and your data is erased at once. Any plans you published are archived, without your name.',
    },
    honesty: {
      title: 'Keep it true, and yours',
      body: 'Write from your own experience, and use only texts and photos you have the right to share. They stay yours; you let Eixim show them.',
    },
    respect: {
      title: 'Be respectful',
      body: "We don't tolerate harassment, hate, sexual or illegal content, spam or other people's personal details.",
    },
    moderation: {
      title: "We review what's posted",
      body: 'Every plan is checked before it appears. You can report a review or block its author, and we remove whatever breaks these terms.',
    },
    cityData: {
      title: 'Streets and districts',
      body: 'Data source: Ajuntament de València – Dades Obertes, CC BY 4.0. Streets from October 2026 and districts from 2024, modified for Eixim.',
    },
    mapData: {
      title: 'Map',
      body: '© Mapbox, © OpenStreetMap contributors.',
    },
  },
  support: 'Write to us',
  noMailApp: 'No mail app found. Write to {{email}}',
  version: 'Version {{version}}',
};
