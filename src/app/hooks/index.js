export {useAndroidBack} from './useAndroidBack';
export {useCheckedIds} from './useCheckedIds';
export {useForm} from './useForm';
export {useIsDisabled} from './useIsDisabled';
export {useNow} from './useNow';
export {useOverlays} from './useOverlays';
export {useSelectionMode} from './useSelectionMode';
export {useSingleFlight} from './useSingleFlight';
export {useErrorToast, useUndoAction, useWriteAction} from './useWriteAction';
