/** An error whose `code` the screens translate. The fields of `details` are assigned onto it. */
export class CodedError extends Error {
    constructor(code, details) {
        super(code);
        Object.assign(this, details);
        this.name = 'CodedError';
        this.code = code;
    }
}

/** Throws `damaged` unless a container passes this check. */
export function assertIntact(isIntact) {
    if (!isIntact) throw new CodedError('damaged');
}
