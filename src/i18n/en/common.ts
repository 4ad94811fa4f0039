export const common = {
  appName: 'Spanwise',
  back: 'Back',
  cancel: 'Cancel',
  clearText: 'Clear text',
  close: 'Close',
  errorTitle: 'That didn’t work',
  loading: 'Loading…',
  retry: 'Try again',
} as const;
