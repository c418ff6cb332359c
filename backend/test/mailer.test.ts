import { expect, test } from 'bun:test';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { createMailer } from '../src/adapters/mailer';

test('the SMTP password is kept from a server that offers no TLS', async () => {
  const passwords = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ password }, _session, done) => (passwords.push(password), done(null, { user: 1 })),
    onData: (stream, _session, done) => stream.on('end', done).resume(),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://app:secret@127.0.0.1:${smtp.server.address().port}`;
  const mailer = createMailer({ smtpUrl, mailFrom: 'hello@example.test' });

  const sending = mailer.send({ to: 'someone@example.test', subject: 'Hello', text: 'Hello' });
  await expect(sending).rejects.toMatchObject({ code: 'ETLS' });
  expect(passwords).toEqual([]);
  smtp.close();
});
