import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import type { SignInMail } from '../previewInfo';

interface CaughtMessage {
  recipients: string[];
  source: string;
}

/** An SMTP server on loopback that keeps its messages and delivers none. */
export async function startMailCatcher(requestedPort = 0) {
  const messages: CaughtMessage[] = [];
  const events = new EventEmitter<{ mail: [SignInMail] }>();

  function getLatestCode(email: string): string | undefined {
    const message = messages.findLast(({ recipients }) => recipients.includes(email));
    return message?.source.match(/^Subject:.*?(\d{6})/m)?.[1];
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(recipient => recipient.address);
      text(stream).then(source => {
        messages.push({ recipients, source });
        events.emit('mail', { email: recipients[0], code: getLatestCode(recipients[0]) });
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(requestedPort, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;

  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    messages,
    events,
    getLatestCode,
    close: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}

export type MailCatcher = Awaited<ReturnType<typeof startMailCatcher>>;
