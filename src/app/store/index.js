export {BatchedRecordUpdates} from 'app/store/BatchedRecordUpdates';
export * from 'app/store/accountHooks';
export * from 'app/store/deviceHooks';
export * from 'app/store/loadingHooks';
export * from 'app/store/recordHooks';
export * from 'app/store/uploadHooks';
export {useActions} from 'app/store/useActions';
