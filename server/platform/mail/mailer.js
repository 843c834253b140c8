import {once} from 'node:events';
import {newEmailSchema} from '@vitrina/contract';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {renderMail} from './renderMail.js';

// With the queue's exponential backoff, the last attempt is about 3.5 hours after the first.
const MAX_ATTEMPT_COUNT = 10;
const SMTP_TIMEOUTS = {connectionTimeout: 20_000, socketTimeout: 60_000};

/** A refused login or sender is the administrator's to fix, so it is retried. */
const isPermanentRefusal = ({responseCode, command}) => responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);

/** The SMTP server's response text is left out: it can quote the recipient or a link. */
const describeSmtpError = ({message, response, responseCode, command}) => (response ? `${command} returned ${responseCode}` : message);

/** Rejects at shutdown, which a stalled SMTP server would otherwise delay. */
async function raceAbortSignal(promise, abortSignal) {
    const controller = new AbortController();

    abortSignal.throwIfAborted();

    try {
        await Promise.race([promise, once(abortSignal, 'abort', {signal: controller.signal}).then(() => abortSignal.throwIfAborted())]);
    } finally {
        controller.abort();
    }
}

/** Sends mail from a job queue. A mail is composed at each attempt, so the queue holds no token and no outdated text. */
export function createMailer({config: {smtp}, jobs, logger}) {
    const composersByType = new Map();
    let transportPromise;

    async function createSmtpTransport() {
        const {createTransport} = await import('nodemailer');

        return createTransport({...SMTP_TIMEOUTS, url: smtp.url}, {from: smtp.from});
    }

    async function sendMail({type, payload}, {job, abortSignal}) {
        const mail = await composersByType.get(type)(payload);

        // A user from before newEmailSchema can have an address that an SMTP server would read as another one.
        if (!mail || !newEmailSchema.safeParse(mail.to).success) {
            return;
        }

        try {
            await raceAbortSignal((await (transportPromise ??= createSmtpTransport())).sendMail(renderMail(mail)), abortSignal);
        } catch (error) {
            const message = `Mail of type ${type} was not sent through SMTP_URL: ${describeSmtpError(error)}`;

            if (!isPermanentRefusal(error) && job.attempts < MAX_ATTEMPT_COUNT) {
                throw new Error(message);
            }

            // Returning deletes the job. A failed job would keep its payload for good.
            logger.error(message);
        }
    }

    if (smtp) {
        jobs.addQueue({concurrency: 2, tasks: {sendMail}});
    }

    return {
        isEnabled: Boolean(smtp),

        /** @param {(payload: object) => Promise<?import('./renderMail.js').Mail>} composeMail Resolves to no Mail when none is due any more. */
        addMailType: (type, composeMail) => composersByType.set(type, composeMail),

        /** Queues a mail when `executor`'s transaction commits. Does nothing without SMTP_URL. */
        async enqueueMail(executor, type, payload, {accountId} = {}) {
            if (smtp) {
                await enqueueJob(executor, 'sendMail', {type, payload}, {accountId, maxAttempts: MAX_ATTEMPT_COUNT});
            }
        },
    };
}
