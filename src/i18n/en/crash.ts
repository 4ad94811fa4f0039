export const crash = {
  title: 'Spanwise hit a problem',
  message:
    'Your trip, downloaded routes and waiting edits are safe. If you are driving, stop somewhere safe first.',
  privacy:
    'Spanwise sends an anonymous report of the fault, with no position and nothing about you or your fleet.',
  restart: 'Reopen Spanwise',
} as const;
