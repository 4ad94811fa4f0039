import { pino } from 'pino';
import { systemClock } from '../clock.ts';
import { createSmtpMailer } from '../mail/mailer.ts';
import { startServer } from '../server.ts';
import { parseSettings } from '../settings.ts';
import { runCommand } from './runCommand.ts';

/** The listeners stay, because npm forwards a signal that the process group has already received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

await runCommand(async () => {
  const settings = parseSettings(process.env);
  const logger = pino();
  const mailer = createSmtpMailer(settings);
  const server = await startServer(settings, { mailer, clock: systemClock, logger });
  const stopSignal = waitForStopSignal();
  logger.info({ url: server.url }, 'Listening');

  logger.info({ signal: await stopSignal }, 'Shutting down');
  await server.close();
});
