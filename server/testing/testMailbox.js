import {once} from 'node:events';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {waitUntil} from './waitUntil.js';

/**
 * Starts an SMTP server on the loopback interface. It forwards nothing.
 * Each of `messages` is postal-mime's result, with the envelope's `recipients`, and the first `link` of its text.
 */
export async function startTestMailbox() {
    const messages = [];
    const refusalCodes = [];

    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onRcptTo({address}, _session, callback) {
            const responseCode = refusalCodes.shift();

            callback(responseCode && Object.assign(new Error(`${address} was refused`), {responseCode}));
        },
        async onData(stream, {envelope}, callback) {
            const message = await PostalMime.parse(Buffer.concat(await stream.toArray()));

            messages.push({
                ...message,
                recipients: envelope.rcptTo.map(({address}) => address),
                link: message.text.match(/^http\S+/m)?.[0],
            });
            callback();
        },
    });

    // A client that disconnects in the middle of a message.
    smtpServer.on('error', () => {});
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

    const listMessages = (address) => messages.filter(({recipients}) => recipients.includes(address));

    return {
        environment: {SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`, MAIL_FROM: 'Vitrina <mail@vitrina.example>'},
        messages,
        /** The SMTP codes with which the next recipients are refused. */
        refusalCodes,
        listMessages,
        waitForMessage: (address, index = 0) => waitUntil(() => listMessages(address)[index]),
        stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
}

export function waitUntilMailQueueIsEmpty(database) {
    return waitUntil(async () => !(await database.queryRow("SELECT FROM graphile_worker.jobs WHERE task_identifier = 'sendMail' LIMIT 1")));
}
