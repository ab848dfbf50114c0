export const account = {
  signIn: 'Sign in',
  reasons: {
    save: {
      title: 'Sign in to save this plan',
      message: 'Keep it in a collection of your own, and have it at hand even offline.',
      codeMessage:
        "Enter the code we sent to <bold>{{email}}</bold> and we'll save this plan for you.",
    },
    collections: {
      title: 'Keep the plans you love',
      message: 'Sign in to make collections for the weekend, the kids or your next visitors.',
      codeMessage: 'Enter the code we sent to <bold>{{email}}</bold> to open your collections.',
    },
    upcoming: {
      title: 'Never miss a plan',
      message: 'Sign in to see your saved plans day by day, with a reminder before each one.',
      codeMessage: "Enter the code we sent to <bold>{{email}}</bold> to see what's coming up.",
    },
    myPlans: {
      title: 'Your month at a glance',
      message: "Sign in to see the plans you've saved on the calendar.",
      codeMessage: 'Enter the code we sent to <bold>{{email}}</bold> to see your calendar.',
    },
    appPlans: {
      title: 'Sign in to add it to your plans',
      message: 'It will be in your Eixim calendar, on any phone you use.',
      codeMessage:
        "Enter the code we sent to <bold>{{email}}</bold> and we'll add it to your plans.",
    },
    follow: {
      title: 'Sign in to follow creators',
      message: 'Keep the locals whose taste you trust close at hand.',
      codeMessage: 'Enter the code we sent to <bold>{{email}}</bold> to start following.',
    },
    review: {
      title: 'Sign in to write a review',
      message: 'Tell others how it went. Nobody else sees your email.',
      codeMessage: 'Enter the code we sent to <bold>{{email}}</bold> to write your review.',
    },
    report: {
      title: 'Sign in to report or block',
      message: "Help keep Eixim friendly. The author won't know it was you.",
      codeMessage: 'Enter the code we sent to <bold>{{email}}</bold> to continue.',
    },
    apply: {
      title: 'Sign in to become a creator',
      message: 'Your application and your plans will be kept in your account.',
      codeMessage: 'Enter the code we sent to <bold>{{email}}</bold> to start your application.',
    },
    profile: {
      title: 'Make València yours',
      message: 'Save plans, get reminders and follow local creators.',
      codeMessage: "Enter the code we sent to <bold>{{email}}</bold> and you're in.",
    },
  },
  email: {
    label: 'Email',
    placeholder: 'name@example.com',
    hint: "No password: we'll email you a code, even if you're new.",
    enterCode: 'I already have a code',
    submit: 'Send code',
    terms: 'By continuing you accept our <terms>privacy notice and terms</terms>.',
  },
  code: {
    title: 'Check your email',
    label: 'Sign-in code',
    incomplete: 'Enter all {{digitCount}} digits.',
    submit: 'Continue',
    resend: 'Send again',
    resendCountdown: 'Send again in {{countdown}}',
    resent: "We've sent you a new code",
    changeEmail: 'Change email',
  },
  rateLimit: 'You can ask for another code in {{countdown}}.',
  displayName: {
    addTitle: 'What should we call you?',
    editTitle: 'Your name',
    message: 'This name goes with anything you post. Your email stays private.',
    label: 'Display name',
    submit: 'Save name',
  },
};
