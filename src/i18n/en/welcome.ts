export const welcome = {
  tagline: 'Every step, measured.',
  features: {
    live: 'Live pace and distance without GPS',
    balance: 'Left and right, side by side',
    trends: 'See your form change over time',
  },
  signIn: 'Sign in or sign up',
  continueAsGuest: 'Continue as guest',
} as const;
