// Others may see a person's inbox, so no mail names the center or mentions health.
export const mail = {
  code: {
    subject: 'Your Ondol code',
    text: 'Your code is {{code}}. It works once, for ten minutes.\n\nIf you didn’t ask for it, you can ignore this mail.'
  },
  reply: {
    subject: 'Something new in Ondol',
    text: 'Something is waiting for you in the app.'
  },
  deleted: {
    subject: 'Your Ondol account is deleted',
    text: 'As you asked, your account and everything stored with it have been erased.'
  }
};
