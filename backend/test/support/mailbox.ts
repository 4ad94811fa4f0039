import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps the messages it receives. */
export async function startMailbox(port = 0) {
  const messages: { recipients: string[]; source: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(recipient => recipient.address);
      messages.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const assignedPort: number = server.server.address().port;

  return {
    port: assignedPort,
    url: `smtp://127.0.0.1:${assignedPort}`,
    messages,
    getLatestCode(email: string): string {
      const message = messages.findLast(({ recipients }) => recipients.includes(email));
      return message.source.match(/^Subject:.*?(\d{6})/m)[1];
    },
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
