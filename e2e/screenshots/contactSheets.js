import sharp from 'sharp';

const GRIDS = {portrait: {columnCount: 6, cellCount: 12}, landscape: {columnCount: 3, cellCount: 9}};
const GAP = 16;
const LABEL_HEIGHT = 28;

function renderLabel(text, width) {
    return Buffer.from(
        `<svg width="${width}" height="${LABEL_HEIGHT}"><text y="20" font-family="sans-serif" font-size="18">${text}</text></svg>`,
    );
}

/** Lays out `pictures`, which have one size, on as many sheets as they need: `<pathPrefix>-1.png` and so on. */
export async function writeContactSheets(pictures, pathPrefix) {
    const {width, height} = await sharp(pictures[0].filePath).metadata();
    const cellWidth = width + GAP;
    const cellHeight = LABEL_HEIGHT + height + GAP;
    const {columnCount, cellCount} = GRIDS[width > height ? 'landscape' : 'portrait'];

    for (let sheetIndex = 0; sheetIndex * cellCount < pictures.length; sheetIndex += 1) {
        const sheetPictures = pictures.slice(sheetIndex * cellCount, (sheetIndex + 1) * cellCount);
        const layers = sheetPictures.flatMap(({name, filePath}, index) => {
            const left = GAP + (index % columnCount) * cellWidth;
            const top = GAP + Math.floor(index / columnCount) * cellHeight;

            return [
                {input: renderLabel(name, width), left, top},
                {input: filePath, left, top: top + LABEL_HEIGHT},
            ];
        });
        const size = {
            width: GAP + Math.min(columnCount, sheetPictures.length) * cellWidth,
            height: GAP + Math.ceil(sheetPictures.length / columnCount) * cellHeight,
        };

        await sharp({create: {...size, channels: 3, background: '#C9C6BD'}})
            .composite(layers)
            .toFile(`${pathPrefix}-${sheetIndex + 1}.png`);
    }
}
