import {drawAt, drawEach, drawFir, drawRepeated, drawScattered, drawSky, drawSparkle, drawStroke} from './shapes.js';
import {drawBody, drawOverline, drawTitle} from './typography.js';

function drawWinterWeekend() {
    return `${drawSky('#12294D', '#4F7FB0')}<path d="M500 760L940 420L1100 520L1340 300L1600 540V900H500Z" fill="#7FA3CB"/>
        ${drawEach([860, 960, 1430, 1540], (x, index) => drawAt(x, 780, drawFir('#143A45'), 1.2 + (index % 2) * 0.5))}
        <path d="M1050 780V620L1200 490L1350 620V780Z" fill="#9E3B2C"/>${drawStroke('M1026 636L1200 484L1374 636', '#F4F8FD', 30)}
        <path d="M1096 650h64v64h-64ZM1220 650h76V780h-76Z" fill="#FFD577"/><circle cx="1200" cy="584" r="22" fill="#FFD577"/><path d="M0 790Q400 710 860 760T1600 740V900H0Z" fill="#F4F8FD"/>
        ${drawOverline('THREE NIGHTS FOR THE PRICE OF TWO', 100, 170, 26, '#FFD577')}${drawTitle('Winter\nweekends', 94, 340, 166, '#F4F8FD')}${drawBody('With a daily shuttle to the slopes.', 100, 600, 40, '#F4F8FD')}`;
}

function drawProsecco() {
    const flute = `<path d="M-58 -500H58C62 -360 46 -270 0 -250C-46 -270 -62 -360 -58 -500Z" fill="#F1CB6B"/>
        ${drawStroke('M-58 -600H58C76 -400 60 -264 0 -240C-60 -264 -76 -400 -58 -600ZM0 -240V0M-70 0H70', '#FFF6DF', 8)}`;

    return `${drawSky('#0F2A24', '#1D4A3C')}${drawAt(230, 800, flute, 1, 11)}${drawAt(590, 800, flute, 1, -11)}${drawAt(410, 130, drawSparkle('#F1CB6B'), 4)}
        ${drawOverline('THURSDAYS IN THE WINE BAR', 780, 260, 26, '#F1CB6B')}${drawTitle('Bubbles\nat seven', 770, 430, 172, '#FFF6DF')}${drawBody('Your first glass is on the house.', 780, 700, 42, '#F1CB6B')}`;
}

function drawSaltBaths() {
    return `${drawSky('#FDEBDD', '#F6BFA8')}<circle cx="1240" cy="520" r="250" fill="#EE8462"/>
        ${drawOverline('SALT WATER BATHS', 100, 170, 26, '#A8432A')}${drawTitle('Just float.', 94, 350, 186, '#124653')}${drawBody('Open until 22:00 on the lower floor.', 100, 440, 42, '#124653')}`;
}

function drawWaves() {
    const colors = ['#7CC4C4', '#3A98A5', '#17667A'];

    return drawRepeated(
        3,
        (index) => `<path d="M${-index * 270} ${610 + index * 95}q200 -80 400 0${'t400 0'.repeat(5)}V900H-600Z" fill="${colors[index]}"/>`,
    );
}

/** Each video is a still picture under a layer that scrolls by one canvas in `direction`, so that it loops without a cut. */
export const VIDEOS = [
    {
        name: 'Winter weekends',
        draw: drawWinterWeekend,
        drawMovingLayer: () => drawScattered(150, [10, 10, 1580, 880], '<circle r="7" fill="#FFF" opacity=".7"/>'),
        direction: {x: 0, y: 1},
        durationSec: 10,
    },
    {
        name: 'Bubbles at seven',
        draw: drawProsecco,
        drawMovingLayer: () =>
            drawScattered(60, [20, 20, 720, 860], '<circle r="13" fill="none" stroke="#F8E3A8" stroke-width="3" opacity=".7"/>'),
        direction: {x: 0, y: -1},
        durationSec: 8,
    },
    {name: 'Salt water baths', draw: drawSaltBaths, drawMovingLayer: drawWaves, direction: {x: 1, y: 0}, durationSec: 12},
];
