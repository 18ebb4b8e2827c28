import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, type ReceivedMail } from '../devApi';

/** An SMTP server that keeps messages in memory and delivers none. */
export async function startMailServer() {
  const inbox: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        inbox.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn('SMTP connection failed:', error.message));
  const server = smtpServer.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `smtp://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    inbox,
    stop: () => smtpServer.close(),
  };
}
