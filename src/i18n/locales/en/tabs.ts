export const tabs = {
  Home: 'Home',
  Map: 'Map',
  Collections: 'Collections',
  Calendar: 'Calendar',
  Profile: 'Profile',
};
