import type { Mail } from './mailer.ts';

export function createSignInMail(email: string, code: string, lifetimeMinutes: number): Mail {
  return {
    to: email,
    subject: `${code} is your Spanwise sign-in code`,
    text: [
      `Your Spanwise sign-in code is ${code}.`,
      `It works once, within ${lifetimeMinutes} minutes. Do not share it with anyone.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  };
}
