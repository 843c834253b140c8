import {computeCropRegion, FULL_CROP, getUneditedFile} from '@vitrina/contract';
import {useState} from 'react';
import {Button, Row, RowGroup, Stack, Text} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {useDerivedValue} from 'app/store';
import {fitCropToRatio, growCrop, isSameShape, listScreenShapes, moveCrop} from 'core/media/cropGeometry';
import {CropFrame} from './CropFrame';
import {ShapeChips} from './ShapeChips';
import {StepperRow} from './StepperRow';

const STEP = 0.05;
const MIN_CHANGE = 1e-6;
const STEP_FUNCTIONS = {
    width: (crop, step, ratio) => growCrop(crop, {dx: step}, ratio),
    height: (crop, step, ratio) => growCrop(crop, {dy: step}, ratio),
    x: (crop, step) => moveCrop(crop, {dx: step}),
    y: (crop, step) => moveCrop(crop, {dy: step}),
};

function CropSteppers({crop, ratio, onChange}) {
    const {t} = useTranslation();
    const {formatPercent} = useFormatters();

    function getStep(field, direction) {
        const nextCrop = STEP_FUNCTIONS[field](crop, direction * STEP, ratio);

        return (nextCrop[field] - crop[field]) * direction > MIN_CHANGE && (() => onChange(nextCrop));
    }

    return (
        <RowGroup>
            {Object.keys(STEP_FUNCTIONS).map((field) => (
                <StepperRow
                    key={field}
                    label={t(`mediaEditing.crop.fields.${field}`)}
                    value={formatPercent(Math.round(crop[field] * 100) / 100)}
                    getStep={(direction) => getStep(field, direction)}
                    testID={`crop-${field}`}
                />
            ))}
        </RowGroup>
    );
}

/** @param {import('./EditSheet').EditorProps} props */
export function CropEditor({media, edits, onChange}) {
    const {t} = useTranslation();
    const file = getUneditedFile(media);
    const crop = edits.crop ?? FULL_CROP;
    const region = computeCropRegion(crop, file);
    const shapes = useDerivedValue('screens', listScreenShapes);
    const [shape, setShape] = useState(
        () => edits.crop && shapes.find(({aspectRatio}) => isSameShape(aspectRatio, region.width / region.height)),
    );
    const [showsSteppers, setShowsSteppers] = useState(false);
    const computeRatio = ({aspectRatio}) => (aspectRatio * file.height) / file.width;
    const controlProps = {crop, ratio: shape ? computeRatio(shape) : undefined, onChange: (nextCrop) => onChange({crop: nextCrop})};

    function selectShape(nextShape) {
        setShape(nextShape);

        if (nextShape) {
            onChange({crop: fitCropToRatio(crop, computeRatio(nextShape))});
        }
    }

    return (
        <>
            <Stack gap="none">
                <CropFrame {...controlProps} file={file} placeholderUri={media.unedited ? null : media.thumbnailUrl} label={media.name} />
                <Row wrap justify="space-between">
                    <Text variant="caption" color="textSecondary" testID="crop-size">
                        {`${region.width} × ${region.height}`}
                    </Text>
                    <Button
                        small
                        variant="link"
                        label={showsSteppers ? t('mediaEditing.crop.hideButtons') : t('mediaEditing.crop.showButtons')}
                        aria-expanded={showsSteppers}
                        onPress={() => setShowsSteppers(!showsSteppers)}
                        testID="crop-buttons"
                    />
                </Row>
                {showsSteppers && <CropSteppers {...controlProps} />}
            </Stack>
            {shapes.length > 0 && <ShapeChips shapes={shapes} value={shape} onChange={selectShape} />}
        </>
    );
}
