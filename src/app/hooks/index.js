export {useAndroidBack} from './useAndroidBack';
export {useForm} from './useForm';
export {useIsDisabled} from './useIsDisabled';
export {useNow} from './useNow';
export {useOverlays} from './useOverlays';
export {useErrorToast, useWriteAction} from './useWriteAction';
