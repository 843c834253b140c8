import {ERROR_STATUSES} from '@vitrina/contract';

export class HttpError extends Error {
    constructor(code, details, message = `Request failed with ${code}`) {
        super(message);
        this.response = {status: ERROR_STATUSES[code], headers: {}, body: {error: {code, message, details}}};
    }
}

export function parseInput(schema, input) {
    const {success, data, error} = schema.safeParse(input);

    if (!success) {
        throw new HttpError('validation_failed', undefined, `${error.issues[0].path.join('.')} ${error.issues[0].message}`);
    }

    return data;
}
