export const welcome = {
  tagline: 'A warm place to rest your mind',
  about: 'A private diary, gentle checkups, and your local center close at hand.',
  signUp: 'Create an account',
  haveAccount: 'I have an account',
  signIn: 'Sign in',
  signUpTitle: 'Make yourself at home',
  signInTitle: 'Good to see you again',
  acceptsDisclaimer: 'I accept the disclaimer',
  acceptsPrivacy: 'I accept the privacy notice',
  read: 'Read',
  readDisclaimer: 'Read the disclaimer',
  readPrivacy: 'Read the privacy notice',
  forgot: 'Forgot password',
  resetTitle: 'Reset your password',
  resetIntro: 'Enter your e-mail and we’ll send a six-digit code.',
  resetSent: 'If {{email}} has an account, a code is on its way. It works for ten minutes.',
  deleted:
    'The deletion request has been received, and this phone has been cleared. The center erases the rest within 30 days.',
  sealed:
    'This phone could no longer unlock its copy of your records. Sign in to bring back everything that had synced.'
};
