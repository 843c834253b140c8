import {MS_PER_DAY, MS_PER_HOUR} from '@vitrina/contract';

// The texts of the mails and pages state these lifetimes.
export const RESET_LINK = {path: '/reset-password', ttlMs: MS_PER_HOUR};
export const SHARED_RESET_LINK = {...RESET_LINK, ttlMs: MS_PER_DAY};
export const CONFIRMATION_LINK = {path: '/confirm-email', ttlMs: 7 * MS_PER_DAY};
export const UNSUBSCRIBE_LINK = {path: '/unsubscribe', ttlMs: 365 * MS_PER_DAY};
