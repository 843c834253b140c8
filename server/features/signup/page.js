import fs from 'node:fs';
import {BRAND_MARK_PATH} from '@vitrina/contract';
import mustache from 'mustache';
import {MESSAGES} from './messages.js';

const [TEMPLATE, STYLESHEET] = ['page.mustache', 'page.css'].map((name) => fs.readFileSync(new URL(name, import.meta.url), 'utf8'));
const ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><path fill="#1d4ad1" fill-rule="evenodd" d="${BRAND_MARK_PATH}"/></svg>`;
const STATUS_ICON_PATHS = {complete: 'M5 12.5l4.5 4.5L19 7.5', closed: 'M8 11V7.5a4 4 0 0 1 8 0V11M5.5 11h13v9h-13z'};

const FIELD_ATTRIBUTES = {
    displayName: 'autocomplete="name" autocapitalize="words"',
    // type="email" would refuse or rewrite the non-ASCII addresses that sign-in accepts.
    email: 'autocomplete="email" inputmode="email" autocapitalize="none" autocorrect="off" spellcheck="false"',
    password: 'type="password" autocomplete="new-password"',
};

/**
 * @param {object} page
 * @param {'form' | 'complete' | 'closed'} page.state
 * @param {Object<string, string>} [page.values] The submitted fields. The password is never sent back.
 * @param {Object<string, string>} [page.errors] A key of the messages' `errors` for each invalid field, or for `form` as a whole.
 */
export function renderSignupPage({locale, state, values = {}, errors = {}}) {
    const messages = MESSAGES[locale];
    const passwordHint = values.password ? messages.passwordRepeatHint : messages.passwordHint;

    return mustache.render(TEMPLATE, {
        ...messages[state],
        locale,
        state,
        messages,
        stylesheet: STYLESHEET,
        brandMarkPath: BRAND_MARK_PATH,
        iconData: encodeURIComponent(ICON_SVG),
        statusIconPath: STATUS_ICON_PATHS[state],
        isForm: state === 'form',
        formError: messages.errors[errors.form],
        fields: Object.entries(FIELD_ATTRIBUTES).map(([name, attributes]) => ({
            name,
            attributes,
            label: messages.labels[name],
            error: messages.errors[errors[name]],
            ...(name === 'password' ? {hint: passwordHint} : {value: values[name]}),
        })),
    });
}
