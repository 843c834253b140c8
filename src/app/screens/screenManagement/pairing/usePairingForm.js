import {pairingRequestSchema} from '@vitrina/contract';
import {useCallback, useMemo, useState} from 'react';
import {z} from 'zod';
import {useForm} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useActions, useDerivedValue, useRecordGetter} from 'app/store';
import {createKeyDeriver} from 'core/actions/createKeyDeriver';
import {findRecordByName} from 'core/primitives/names';
import {suggestScreenName} from 'core/screens/pairing';

const FIELD_BY_ERROR_CODE = {pairing_code_invalid: 'code', pairing_code_expired: 'code', rate_limited: 'code'};

/** Returns `useForm`'s result with `suggestedName` and `nameWarning`. With `screenId`, the code's player replaces that screen's. */
export function usePairingForm({screenId, initialCode = '', onPaired}) {
    const {t} = useTranslation();
    const {deviceInfo, haptics} = useAdapters();
    const {pairScreen} = useActions();
    const getRecord = useRecordGetter();
    const [deriveKey] = useState(createKeyDeriver);
    // A null name has not been edited, and follows the suggestion.
    const [initialValues] = useState({code: initialCode, name: null, playlistId: null});
    const [submittedName, setSubmittedName] = useState(null);
    const suggestedName = useDerivedValue(
        'screens',
        useCallback((screens) => suggestScreenName(screens, (number) => t('screenPairing.pair.suggestedName', {number})), [t]),
    );

    const schema = useMemo(() => {
        const timeZone = deviceInfo.getTimeZone();
        const createRequest = ({code, name, playlistId}) =>
            screenId
                ? {code, screenId}
                : {code, name: name?.trim() || suggestedName, playlistId: getRecord('playlists', playlistId)?.id, timeZone};

        return z.preprocess(createRequest, pairingRequestSchema);
    }, [deviceInfo, getRecord, screenId, suggestedName]);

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

        const screen = await pairScreen(request, deriveKey(request.code));

        haptics.triggerFeedback('success');
        onPaired(screen);
    }

    return {
        ...form,
        suggestedName,
        nameWarning: isNameUsed && typedName !== submittedName ? t('screenSettings.settings.duplicateName') : null,
    };
}
