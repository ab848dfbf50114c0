export const profile = {
  title: 'Profile',
  addName: 'Add your name',
  reminders: {
    title: 'Reminders',
    subtitle: '2 hours before each saved plan',
  },
  language: 'Language',
  appearance: 'Appearance',
  appearances: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  following: 'Following',
  blocked: 'Blocked people',
  application: {
    none: {
      title: 'Become a creator',
      subtitle: 'Share the València you know',
    },
    pending: {
      title: 'Your application',
      subtitle: "We're reviewing it",
    },
    rejected: {
      title: 'Your application',
      subtitle: 'See our reply and try again',
    },
  },
  newPlan: {
    title: 'New plan',
    subtitle: 'Share something you love',
  },
  managePlans: 'Manage plans',
  creatorPage: 'My page and statistics',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Reminders will stop on this phone. Your collections will be here when you come back.',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      "This erases your email, name, collections, reminders, follows, reviews and applications. It can't be undone.",
    creatorMessage:
      'Your page, drafts and photos are erased too, and your published plans are taken down.',
    confirm: 'Delete for good',
    success: 'Your account has been deleted',
  },
};
