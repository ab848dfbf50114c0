export const application = {
  title: 'Become a creator',
  form: {
    title: 'Share the València you know',
    message: 'Every plan on Eixim is signed by a local. Tell us who you are.',
    name: 'Name',
    nameHint: 'Your plans are signed with it.',
    areaFocus: 'Area of focus',
    areaFocusPlaceholder: 'e.g. live music in Russafa',
    pitch: 'Pitch',
    pitchPlaceholder: 'Which plans would you share, and how do you find them?',
    submit: 'Send application',
  },
  pending: {
    title: "We're reading your application",
    message: 'The answer will appear here.',
  },
  approved: {
    title: "You're a creator",
    message: 'Your page is ready. Write a plan, and we publish it once it has been reviewed.',
    action: 'Write a plan',
  },
  rejected: {
    title: 'Not this time',
    message: "Read our reply and apply again whenever you're ready.",
    reason: 'Our reply',
  },
  revoked: {
    title: "You're no longer a creator",
    message: 'To write plans again, send a new application.',
  },
  reviewer: {
    title: 'Only members can apply',
    message: "Your account reviews plans, so it can't write them too.",
  },
  applyAgain: 'Apply again',
  sentAt: 'Sent {{time}}',
};
