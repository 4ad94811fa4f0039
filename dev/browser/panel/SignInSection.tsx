import { useEffect, useState } from 'react';
import type { PreviewInfo, SignInMail } from '../../previewInfo';

export function SignInSection({ logins }: Pick<PreviewInfo, 'logins'>) {
  const [mail, setMail] = useState<SignInMail | null>(null);

  useEffect(() => {
    const mailEvents = new EventSource('/preview/mail');
    mailEvents.onmessage = (event: MessageEvent<string>) =>
      setMail(JSON.parse(event.data) as SignInMail);
    return () => mailEvents.close();
  }, []);

  return (
    <section>
      <h2>Test logins</h2>
      <ul>
        {logins.map(({ role, email }) => (
          <li key={email}>
            {role}: <code>{email}</code>
          </li>
        ))}
        <li>Any other address starts a new account.</li>
      </ul>
      {mail ? (
        <p>
          Mailed to {mail.email}:<br />
          <code className="sign-in-code">{mail.code}</code>
        </p>
      ) : (
        <p>The mailed code will show here.</p>
      )}
    </section>
  );
}
