export const location = {
  failures: {
    denied: 'Allow location to see plans near you.',
    noFix: "We can't find you. Check that location is on and try again.",
    outsideCity: "You're far from València, so we're showing the whole city.",
  },
  openSettings: 'Settings',
};
