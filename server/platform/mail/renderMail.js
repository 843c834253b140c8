import fs from 'node:fs';
import mustache from 'mustache';

/**
 * @typedef {object} Mail Every text is escaped.
 * @property {string} to
 * @property {string} locale
 * @property {string} subject Also the heading.
 * @property {string[]} [items] A list above the paragraphs.
 * @property {string[]} paragraphs
 * @property {{label: string, url: string}} [action]
 * @property {string} [footnote]
 * @property {{label: string, url: string}} [unsubscribe] `url` must accept the one-click POST of RFC 8058.
 */

const TEMPLATE = fs.readFileSync(new URL('mail.mustache', import.meta.url), 'utf8');

const formatLink = (link) => link && `${link.label}:\n${link.url}`;

/** Returns the nodemailer message of a Mail. */
export function renderMail(mail) {
    const {to, locale, subject, items = [], paragraphs, action, footnote, unsubscribe} = mail;
    const itemList = items.map((item) => `- ${item}`).join('\n');

    return {
        to: {address: to},
        subject,
        text: [subject, itemList, ...paragraphs, formatLink(action), footnote, formatLink(unsubscribe)].filter(Boolean).join('\n\n'),
        html: mustache.render(TEMPLATE, mail),
        headers: {
            'Content-Language': locale,
            // Suppresses out-of-office replies.
            'Auto-Submitted': 'auto-generated',
            ...(unsubscribe && {'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click'}),
        },
        list: unsubscribe && {unsubscribe: unsubscribe.url},
    };
}
