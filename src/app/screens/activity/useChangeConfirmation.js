import {Stack, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useRecordGetter} from 'app/store';
import {ApiError} from 'core/api/ApiError';
import {listReplacedValues, MAX_UNCONFIRMED_SCREEN_COUNT} from 'core/screens/replacedValues';
import {formatTransition, getFieldLabel} from './valueTexts';

const MAX_LISTED_COUNT = 5;
const NAMED_COLLECTIONS = ['playlists', 'media', 'groups'];

function ReplacementList({replacements, getName}) {
    const {t} = useTranslation();

    return (
        <Stack testID="replaced-values">
            {replacements.slice(0, MAX_LISTED_COUNT).map(({field, before, after, screenCount}, index) => (
                <Stack key={index} gap="none">
                    <Text variant="bodyStrong">
                        {formatTransition({t, getName}, field, [{before: {[field]: before}, after: {[field]: after}}]) ??
                            t('activity.confirm.replaced')}
                    </Text>
                    <Text variant="caption" color="textSecondary">
                        {`${getFieldLabel(t, field)} · ${t('common.screenCount', {count: screenCount})}`}
                    </Text>
                </Stack>
            ))}
            {replacements.length > MAX_LISTED_COUNT && (
                <Text variant="caption" color="textSecondary">
                    {t('activity.confirm.more', {value: replacements.length - MAX_LISTED_COUNT})}
                </Text>
            )}
        </Stack>
    );
}

/**
 * Returns `confirmChange(transitions, nameById?)`, for the `{screen, nextScreen}` of each screen of a write. When the write changes more
 * than 10 screens, it shows what would be replaced, and rejects with `cancelled` unless the user agrees. useWriteAction shows no toast for
 * that. Otherwise it returns undefined, so that an optimistic write need not wait.
 */
export function useChangeConfirmation() {
    const {t} = useTranslation();
    const {confirm} = useOverlays();
    const getRecord = useRecordGetter();

    async function askUser({screenCount, replacements}, nameById) {
        const getName = (id) => nameById[id] ?? NAMED_COLLECTIONS.map((name) => getRecord(name, id)).find(Boolean)?.name;
        const isConfirmed = await confirm({
            title: t('activity.confirm.title', {count: screenCount}),
            children: <ReplacementList replacements={replacements} getName={getName} />,
            confirmLabel: t('activity.confirm.action'),
            isWrite: true,
        });

        if (!isConfirmed) {
            throw new ApiError({code: 'cancelled', message: `The user declined a change to ${screenCount} screens`});
        }
    }

    return function confirmChange(transitions, nameById = {}) {
        const summary = listReplacedValues(transitions);

        return summary.screenCount > MAX_UNCONFIRMED_SCREEN_COUNT ? askUser(summary, nameById) : undefined;
    };
}
