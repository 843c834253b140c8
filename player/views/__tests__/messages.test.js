import {LOCALES} from '@vitrina/contract';
import {MESSAGES} from '../messages.js';

test.each(LOCALES)('locale %s has every message', (locale) => {
    expect(Object.keys(MESSAGES[locale])).toEqual(Object.keys(MESSAGES.en));
});
