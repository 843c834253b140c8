export {getErrorMessage, getFieldErrors, getMediaFailureMessage} from './errorMessages';
export {LocaleProvider} from './LocaleProvider';
export {useFormatters} from './useFormatters';
