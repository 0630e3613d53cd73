import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST, type Ports} from '../ports';
import type {InboxMessage} from './inboxClient';

const MAX_MESSAGE_COUNT = 200;

/** Receives email by SMTP and SMS by `POST /messages`, and lists both at `GET /messages`. */
export async function startInbox(ports: Ports) {
  let messages: InboxMessage[] = [];

  function addMessage(message: Omit<InboxMessage, 'id'>) {
    const id = (messages[0]?.id ?? 0) + 1;
    messages = [{...message, id}, ...messages].slice(0, MAX_MESSAGE_COUNT);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(({text = ''}) => {
        envelope.rcptTo.forEach(({address}) => addMessage({channel: 'email', to: address, text}));
        callback();
      }, callback);
    },
  });

  const httpServer = createServer((request, response) => {
    if (request.url !== '/messages') {
      response.writeHead(404).end();
    } else if (request.method === 'POST') {
      json(request).then(
        body => {
          addMessage({...(body as {to: string; text: string}), channel: 'phone'});
          response.writeHead(204).end();
        },
        () => response.writeHead(400).end(),
      );
    } else {
      response.writeHead(200, {
        'Content-Type': 'application/json',
        'Access-Control-Allow-Origin': '*',
      });
      response.end(JSON.stringify(messages));
    }
  });

  async function stopInbox() {
    httpServer.close();
    httpServer.closeAllConnections();
    await new Promise<void>(resolve => smtpServer.close(resolve));
  }

  smtpServer.on('error', error => console.error(`SMTP server: ${error.message}`));
  try {
    await Promise.all([
      once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening'),
      once(httpServer.listen(ports.inbox, LOOPBACK_HOST), 'listening'),
    ]);
  } catch (error) {
    await stopInbox();
    throw error;
  }
  return stopInbox;
}
