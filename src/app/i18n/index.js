export {getErrorMessage, getFieldErrors, getMediaFailureMessage} from './errorMessages';
export {formatNames} from './formatNames';
export {LocaleProvider} from './LocaleProvider';
export {useFormatters} from './useFormatters';
export {useTranslation} from './useTranslation';
