const { once } = require('node:events');

const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

/** Starts an SMTP server on a free port. It delivers nothing and keeps every message in `messages`, newest first. */
async function startMailServer() {
  const messages = [];

  async function storeMessage(stream, envelope) {
    const { subject, text } = await simpleParser(stream);
    messages.unshift({
      to: envelope.rcptTo[0].address,
      subject,
      text,
      signInCode: subject.match(/^\d{6}\b/)?.[0] ?? null,
      receivedAt: new Date().toISOString(),
    });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      storeMessage(stream, session.envelope).then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return { port: listener.address().port, messages, stop: () => new Promise(resolve => smtpServer.close(resolve)) };
}

module.exports = { startMailServer };
