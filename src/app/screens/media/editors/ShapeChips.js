import {faCropSimple} from '@fortawesome/free-solid-svg-icons/faCropSimple';
import {faMobile} from '@fortawesome/free-solid-svg-icons/faMobile';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {Chip, ChipGroup} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useRecordsGetter} from 'app/store';
import {computeScreenAspectRatio, isSameShape} from 'core/media/cropGeometry';

const MAX_SHAPE_CHIP_COUNT = 3;

/** `shapes` is the result of listScreenShapes. `value` is one of them, a single screen's, or undefined for a free shape. */
export function ShapeChips({shapes, value, onChange}) {
    const {t} = useTranslation();
    const {pickOption} = useOverlays();
    const getRecords = useRecordsGetter();
    const isSelected = ({aspectRatio}) => isSameShape(aspectRatio, value?.aspectRatio);
    const commonShapes = shapes.slice(0, MAX_SHAPE_CHIP_COUNT);
    const listedShapes = value && !commonShapes.some(isSelected) ? [...commonShapes, value] : commonShapes;

    async function pickScreen() {
        const screens = getRecords('screens').records;
        const screenId = await pickOption({
            title: t('mediaEditing.crop.screenShape'),
            searchPlaceholder: t('screens.list.search'),
            options: screens.map(({id, name}) => ({value: id, label: name})),
        });
        const screen = screens.find(({id}) => id === screenId);

        if (screen) {
            onChange({aspectRatio: computeScreenAspectRatio(screen), name: screen.name, screenCount: 1});
        }
    }

    return (
        <ChipGroup label={t('mediaEditing.crop.shape')}>
            <Chip icon={faCropSimple} label={t('mediaEditing.crop.free')} selected={!value} onPress={() => onChange()} testID="crop-free" />
            {listedShapes.map((shape, index) => (
                <Chip
                    key={index}
                    icon={shape.aspectRatio < 1 ? faMobile : faTv}
                    label={shape.screenCount > 1 ? `${shape.name} +${shape.screenCount - 1}` : shape.name}
                    selected={isSelected(shape)}
                    onPress={() => onChange(shape)}
                    testID={`crop-shape-${index}`}
                />
            ))}
            {shapes.length > 1 && shapes.some((shape) => shape.screenCount > 1 || !commonShapes.includes(shape)) && (
                <Chip label={t('mediaEditing.crop.otherScreen')} onPress={pickScreen} testID="crop-other-screen" />
            )}
        </ChipGroup>
    );
}
