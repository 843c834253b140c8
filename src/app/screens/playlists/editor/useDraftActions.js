import {getItemDurationRange, getMediaType, LIMITS} from '@vitrina/contract';
import {useState} from 'react';
import {z} from 'zod';
import {Field, SegmentedControl, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useRecordGetter} from 'app/store';
import {createDraftItem, setItemDurations} from 'core/playlists/draftItems';
import {parseDurationText} from 'core/playlists/durationInput';
import {createAssignment, createIdEdits} from 'core/playlists/playlistDraft';
import {useMediaPicker} from 'app/screens/media/useMediaPicker';
import {useScheduleEditor} from 'app/screens/schedule/useScheduleEditor';
import {useAssignmentPicker} from 'app/screens/screenManagement/useScreenPicker';

const IMAGE_DURATION_RANGE = getItemDurationRange({type: 'image'});
const imageDurationSchema = z
    .string()
    .transform(parseDurationText)
    .pipe(z.int().min(IMAGE_DURATION_RANGE.minSec).max(IMAGE_DURATION_RANGE.maxSec));

function AssignModeControl({initialMode, onChange}) {
    const {t} = useTranslation();
    const [mode, setMode] = useState(initialMode);
    const options = ['add', 'replace'].map((value) => ({value, label: t(`playlists.assign.${value}`)}));

    function handleChange(value) {
        setMode(value);
        onChange(value);
    }

    return (
        <Field hint={t(`playlists.assign.${mode}Hint`)}>
            <SegmentedControl
                label={t('playlists.assign.mode')}
                options={options}
                value={mode}
                onChange={handleChange}
                testID="assign-mode"
            />
        </Field>
    );
}

/** Returns the edits that first ask for a value in an overlay. None of them saves. */
export function useDraftActions(editor) {
    const {t} = useTranslation();
    const {prompt, showToast} = useOverlays();
    const {pickMediaItems} = useMediaPicker();
    const pickAssignment = useAssignmentPicker();
    const editSchedule = useScheduleEditor();
    const getRecord = useRecordGetter();

    function isImageItem({mediaId}) {
        const {isPicture, hasPages} = getMediaType(getRecord('media', mediaId));

        return isPicture && !hasPages;
    }

    /** Resolves to the number of items added. */
    async function addItems() {
        const mediaIds = (await pickMediaItems({title: t('playlists.editor.addItems')})) ?? [];
        const addedItems = mediaIds
            .slice(0, Math.max(LIMITS.playlistItems - editor.getDraft().items.length, 0))
            .map((mediaId) => createDraftItem({mediaId}));
        const omittedCount = mediaIds.length - addedItems.length;

        editor.updateItems((items) => [...items, ...addedItems]);

        if (omittedCount > 0) {
            showToast({message: t('playlists.editor.itemsOmitted', {limit: LIMITS.playlistItems, value: omittedCount}), isError: true});
        }

        return addedItems.length;
    }

    async function setImageDurations() {
        const initialDraft = editor.getDraft();
        const durationSec = await prompt({
            title: t('playlists.duration.setAll'),
            label: t('playlists.duration.seconds'),
            initialValue: String(initialDraft.items.find(isImageItem)?.durationSec ?? IMAGE_DURATION_RANGE.defaultSec),
            schema: imageDurationSchema,
            invalidMessage: t('playlists.duration.invalid', IMAGE_DURATION_RANGE),
            confirmLabel: t('common.done'),
            inputProps: {inputMode: 'numeric'},
        });

        if (durationSec) {
            editor.applyEdits({items: setItemDurations(initialDraft.items, isImageItem, durationSec)}, initialDraft);
        }
    }

    async function changeSchedule() {
        const initialDraft = editor.getDraft();
        const schedule = await editSchedule({schedule: initialDraft.schedule, purpose: 'playlist'});

        if (schedule !== undefined) {
            editor.applyEdits({schedule}, initialDraft);
        }
    }

    async function assignScreens() {
        const {schedule, screenIds, storedScreenIds, groupIds, storedGroupIds, assignment} = editor.getDraft();
        let mode = assignment.keepsOverlapping ? 'add' : 'replace';

        const selection = await pickAssignment({
            title: t('playlists.assign.title'),
            subtitle: t('playlists.assign.subtitle'),
            selectedValues: screenIds,
            selectedGroupIds: groupIds,
            footer: schedule ? (
                <AssignModeControl initialMode={mode} onChange={(value) => (mode = value)} />
            ) : (
                <Text variant="caption" color="textSecondary">
                    {t('playlists.assign.unscheduledHint')}
                </Text>
            ),
        });

        if (selection) {
            editor.applyEdits({
                assignment: createAssignment(storedScreenIds, selection.screenIds, mode === 'add'),
                groupAssignment: createIdEdits(storedGroupIds, selection.groupIds),
            });
        }
    }

    return {addItems, setImageDurations, changeSchedule, assignScreens, hasImages: () => editor.getDraft().items.some(isImageItem)};
}
