export const signIn = {
  headline: 'Routes your permit allows',
  introduction: 'Navigation for cranes, trucks and oversize loads.',
  sessionExpired: 'Your session has ended. Sign in again, and any waiting edits will be sent.',
  email: {
    label: 'E-mail address',
    placeholder: 'name@example.com',
    hint: 'We’ll e-mail you a one-time code. No password.',
    submit: 'Send code',
  },
  code: {
    title: 'Sign in',
    heading: 'Check your e-mail',
    sentTo: 'Enter the six-digit code sent to',
    label: 'One-time code',
    hint: 'The code works once, for ten minutes.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way',
  },
  choice: {
    heading: 'Welcome to Spanwise',
    introduction:
      'Vehicles, permits and structures belong to a fleet. Start your own, or join the one you drive for.',
    signedInAs: 'Signed in as {{email}}',
    signOut: 'Sign out',
  },
  displayName: { label: 'Your name', hint: 'Shown to the others in your fleet.' },
  create: {
    title: 'Create fleet',
    description: 'You become its manager, and add its vehicles, permits and drivers.',
    name: 'Fleet name',
    regions: 'Regions',
    regionsHint: 'You can change these later in Settings.',
  },
  join: {
    title: 'Join with invite code',
    description: 'Use the code that your fleet manager gave you.',
    inviteCode: 'Invite code',
    placeholder: 'XXXXX-XXXXX',
    submit: 'Join fleet',
  },
} as const;
