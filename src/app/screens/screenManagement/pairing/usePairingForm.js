import {getPairingDenialReason, pairingRequestSchema} from '@vitrina/contract';
import {useCallback, useMemo, useState} from 'react';
import {z} from 'zod';
import {useForm} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useActions, useDerivedValue, useRecordGetter, useResource} from 'app/store';
import {createKeyDeriver} from 'core/actions/createKeyDeriver';
import {findRecordByName} from 'core/primitives/names';
import {getInitialSettings, suggestNextScreenName, suggestScreenName} from 'core/screens/pairing';

const FIELD_BY_ERROR_CODE = {pairing_code_invalid: 'code', pairing_code_expired: 'code', rate_limited: 'code'};

/**
 * Returns `useForm`'s result with `suggestedName`, `nameWarning`, `denialReason` and `previousScreen`. With `screenId`, the code's player replaces that
 * screen's. With `previousScreenId`, the new screen gets that screen's playlists, groups and settings, and the next name of its series.
 */
export function usePairingForm({screenId, previousScreenId, initialCode = '', onPaired}) {
    const {t} = useTranslation();
    const {deviceInfo, haptics} = useAdapters();
    const {pairScreen, updateScreen} = useActions();
    const getRecord = useRecordGetter();
    const user = useResource('me').data;
    const [deriveKey] = useState(createKeyDeriver);
    const [previousScreen] = useState(() => getRecord('screens', previousScreenId));
    // A null name has not been edited, and follows the suggestion.
    const [initialValues] = useState({
        code: initialCode,
        name: null,
        playlistId: previousScreen?.playlistId ?? null,
        groupIds: previousScreen?.groupIds ?? (user?.groupIds?.length === 1 ? user.groupIds : []),
    });
    const [submittedName, setSubmittedName] = useState(null);
    const suggestedName = useDerivedValue(
        'screens',
        useCallback(
            (screens) =>
                previousScreen
                    ? suggestNextScreenName(screens, previousScreen.name)
                    : suggestScreenName(screens, (number) => t('screenPairing.pair.suggestedName', {number})),
            [previousScreen, t],
        ),
    );

    const schema = useMemo(() => {
        const getScreenFields = ({name, playlistId, groupIds}) => ({
            name: name?.trim() || suggestedName,
            playlistId: getRecord('playlists', playlistId)?.id,
            groupIds: groupIds.length > 0 ? groupIds.filter((id) => getRecord('groups', id)) : undefined,
        });
        const createRequest = (values) => ({code: values.code, ...(screenId ? {screenId} : getScreenFields(values))});

        return z.preprocess(createRequest, pairingRequestSchema);
    }, [getRecord, screenId, suggestedName]);

    const form = useForm({schema, initialValues, onSubmit: submitRequest, fieldByErrorCode: FIELD_BY_ERROR_CODE});
    const typedName = form.values.name ?? '';
    const isNameUsed = useDerivedValue(
        'screens',
        useCallback((screens) => Boolean(findRecordByName(screens, typedName)), [typedName]),
    );

    async function submitRequest(request) {
        // After a lost response the list has this form's own screen, which must neither change the suggestion nor cause a warning.
        if (request.name && !isNameUsed) {
            form.setValue('name', request.name);
            setSubmittedName(request.name);
        }

        const settings = screenId ? {} : getInitialSettings(previousScreen, deviceInfo.getTimeZone());
        const screen = await pairScreen({...request, ...settings}, deriveKey(request.code));
        const additionalPlaylistIds = (previousScreen?.additionalPlaylistIds ?? []).filter((id) => getRecord('playlists', id));

        if (additionalPlaylistIds.length > 0) {
            await updateScreen(screen.id, {additionalPlaylistIds});
        }

        haptics.triggerFeedback('success');
        onPaired(screen);
    }

    return {
        ...form,
        suggestedName,
        previousScreen,
        denialReason: user && !screenId ? getPairingDenialReason(user, form.values.groupIds) : null,
        nameWarning: isNameUsed && typedName !== submittedName ? t('screenSettings.settings.duplicateName') : null,
    };
}
