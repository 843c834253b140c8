import {useNavigation, useRoute} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {SplitView} from 'app/components';
import {useCollectionStatus, useDerivedValue} from 'app/store';
import {useIsWideLayout} from 'app/theme';
import {DetailGuardContext} from './useUnsavedChangesGuard';

const hasRecords = (records) => records.length > 0;

/**
 * A list whose detail opens beside it in a wide layout, and as its own route otherwise. The route's `selectedId` param holds the
 * selection. Also takes SplitView's `listWidth`.
 *
 * @param {object} props
 * @param {string} props.collectionName
 * @param {object} props.placeholder Fills the detail pane, unless the collection is empty or failed to load.
 * @param {string} props.detailRouteName
 * @param {string} props.idParamName The detail route's param, such as "screenId".
 * @param {(list: {selectedId?: string, openDetail: (id: string) => void}) => object} props.renderList
 * @param {(detail: {id: string, onBack?: () => void, onClose: () => void}) => object} props.renderDetail `onBack` is undefined beside the
 *     list, where the page needs no back button.
 */
export function ListDetailRoute({collectionName, placeholder, detailRouteName, idParamName, renderList, renderDetail, ...splitViewProps}) {
    const navigation = useNavigation();
    const selectedId = useRoute().params?.selectedId;
    const isWideLayout = useIsWideLayout();
    const requestLeaveRef = useRef(null);
    const {hasData, error} = useCollectionStatus(collectionName);
    const showsPlaceholder = useDerivedValue(collectionName, hasRecords) || !(hasData || error);

    const selectDetail = useCallback(
        (id) => {
            const applySelection = () => navigation.setParams({selectedId: id});

            if (requestLeaveRef.current && id !== selectedId) {
                requestLeaveRef.current(applySelection);
            } else {
                applySelection();
            }
        },
        [navigation, selectedId],
    );

    const openDetail = useCallback(
        (id) => (isWideLayout ? selectDetail(id) : navigation.navigate(detailRouteName, {[idParamName]: id})),
        [isWideLayout, selectDetail, navigation, detailRouteName, idParamName],
    );

    const onClose = useCallback(() => selectDetail(undefined), [selectDetail]);

    const detail = selectedId ? (
        <DetailGuardContext key={selectedId} value={requestLeaveRef}>
            {renderDetail({id: selectedId, onBack: isWideLayout ? undefined : onClose, onClose})}
        </DetailGuardContext>
    ) : null;

    return (
        <SplitView
            {...splitViewProps}
            list={renderList({selectedId, openDetail})}
            detail={detail}
            placeholder={showsPlaceholder ? placeholder : null}
        />
    );
}
