/** A failure that another attempt would repeat. `code` is one of MEDIA_FAILURE_CODES. */
export class ConversionError extends Error {
    constructor(code, message) {
        super(message);
        this.code = code;
    }
}
