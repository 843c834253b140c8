import {ERROR_STATUSES} from '@vitrina/contract';

/** A handler's result that has its own status or headers. */
export class HttpResponse {
    constructor({status, headers = {}, body}) {
        Object.assign(this, {status, headers, body});
    }
}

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
