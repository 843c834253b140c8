import {drawAt, drawEach, drawFir, drawRadial, drawRepeated, drawScattered, drawSky, drawSparkle, drawSprig, drawStroke} from './shapes.js';
import {drawBody, drawHeading, drawOverline, drawTitle} from './typography.js';

function drawWelcome() {
    const drawWindow = (x, y, isLit) => `<path d="M${x} ${y}v-30a16 16 0 0 1 32 0v30Z" fill="${isLit ? '#FFDF8E' : '#2A2850'}"/>`;
    const drawHouse = ([x, floorCount, color]) => {
        const top = 870 - floorCount * 72;

        return `<rect x="${x}" y="${top}" width="200" height="400" fill="${color}"/><path d="M${x - 8} ${top}l48 -92h120l48 92Z" fill="#71303A"/>
            ${drawEach([48, 108], (offset) => `<path d="M${x + offset} ${top - 36}q22 -28 44 0Z" fill="#231B3A"/>`)}
            ${drawRepeated(floorCount * 3, (index) => drawWindow(x + 28 + (index % 3) * 56, top + 70 + Math.floor(index / 3) * 72, (index * 7 + x / 200) % 5 > 1))}`;
    };
    const houses = [
        [0, 1, '#D98E73'],
        [200, 2, '#7FA393'],
        [400, 1, '#E3B265'],
        [600, 2, '#C9757A'],
        [800, 2, '#8791C2'],
        [1000, 3, '#E3B265'],
        [1400, 3, '#7FA393'],
    ];

    return `${drawSky('#141D4D', '#3A3A7E', '#E58F7B')}${drawScattered(30, [1000, 20, 590, 440], drawSparkle('#FFEFC6'))}
        <path d="M1090 110a76 76 0 1 0 70 110a68 68 0 0 1 -70 -110Z" fill="#FFDF8E"/>${drawEach(houses, drawHouse)}
        <path d="M1200 900V520h16V330h168V520h16V900Z" fill="#F2E3CB"/><path d="M1200 332L1284 220L1300 110L1316 220L1400 332Z" fill="#71303A"/>
        <circle cx="1300" cy="430" r="52" fill="#2A2850"/>${drawStroke('M1300 396V430l24 16', '#FFDF8E', 7)}
        ${drawEach([1250, 1318], (x) => drawWindow(x, 630, false))}<path d="M1246 900V790a54 54 0 0 1 108 0V900Z" fill="#F2B24E"/>
        ${drawOverline('HOTEL SALVIA  ·  SIBIU', 104, 160, 28, '#FFDF8E')}${drawTitle('Welcome', 96, 350, 196, '#FFF8EA')}
        ${drawBody('Leave your bags with us. The old town is at the door.', 104, 436, 36, '#FFF8EA')}`;
}

function drawGreeting() {
    return `<rect width="900" height="1600" fill="#23483C"/><path d="M130 930V440a320 320 0 0 1 640 0V930Z" fill="#EFE5CE"/><circle cx="560" cy="400" r="120" fill="#E2A04C"/>
        ${drawAt(430, 930, drawSprig('#9DB596'), 0.92, -24)}${drawAt(470, 930, drawSprig('#9DB596'), 0.92, 24)}${drawAt(450, 930, drawSprig('#4E7F63'), 1.36)}
        <rect y="930" width="900" height="40" fill="#23483C"/>${drawStroke('M100 930V440a350 350 0 0 1 700 0V930', '#E2A04C', 3)}
        ${drawTitle('Welcome', 450, 1120, 150, '#F7F0DE', 'center')}${drawBody('Bine ați venit\nÜdvözöljük', 450, 1230, 64, '#BCD0B4', 'center')}
        ${drawOverline('HOTEL SALVIA', 450, 1490, 32, '#E2A04C', 'center')}`;
}

function drawWayfinding() {
    const destinations = [
        ['Café and terrace', 'Ground floor', 180, '#E9B04B', '#2B2010'],
        ['Rooms 101–412', 'Lifts', -90, '#F3ECDC', '#22302B'],
        ['Spa and pool', 'Lower floor', 45, '#8FBDB0', '#12322C'],
        ['The Pantry shop', 'Courtyard', 0, '#BD5536', '#FFF6EA'],
    ];
    const drawDestination = ([name, location, degrees, color, textColor]) => `<rect width="1140" height="225" fill="${color}"/>
        <circle cx="130" cy="112" r="66" fill="${textColor}"/>${drawAt(130, 112, drawStroke('M-30 0H30M4 -28L32 0L4 28', color, 12), 1, degrees)}
        ${drawTitle(name, 240, 140, 76, textColor)}${drawBody(location, 1080, 134, 30, textColor, 'right')}`;

    return `<rect width="1600" height="900" fill="#1E332C"/>${drawTitle('Find\nyour\nway', 70, 170, 116, '#F3ECDC')}${drawAt(230, 910, drawSprig('#5E8A70'), 0.86)}
        ${drawEach(destinations, (destination, index) => drawAt(460, index * 225, drawDestination(destination)))}`;
}

function drawWifi() {
    const drawArc = (color, index) =>
        drawStroke(`M${-190 - index * 160} 0A${190 + index * 160} ${190 + index * 160} 0 0 1 0 ${-190 - index * 160}`, color, 96);

    return `<rect width="1600" height="900" fill="#1C3FB5"/>${drawAt(1470, 790, `<circle cx="-10" cy="-10" r="66" fill="#FFF8EA"/>${drawEach(['#FFCB47', '#FF8E6B', '#F7B9D4', '#7FA5FF'], drawArc)}`, 0.96)}
        ${drawOverline('FREE IN EVERY CORNER', 100, 180, 26, '#FFCB47')}${drawTitle('Guest\nWi-Fi', 92, 360, 190, '#FFF8EA')}
        ${drawBody('Network', 100, 670, 32, '#C3D3FF')}${drawHeading('Salvia Guest', 100, 736, 60, '#FFF8EA')}${drawBody('Sign in with your room number.', 100, 800, 32, '#C3D3FF')}`;
}

function drawLateCheckOut() {
    const bell = `<path d="M-100 -290a100 90 0 0 1 200 0Z" fill="#F2B544"/>${drawStroke('M0 -286V-250M0 250V330', '#33254A', 24)}`;

    return `<rect width="1600" height="900" fill="#FBDDC3"/><ellipse cx="430" cy="790" rx="300" ry="26" fill="#EDBF9B"/>
        <g transform="translate(430 490)">
            ${drawAt(0, 0, bell, 1, -32)}${drawAt(0, 0, bell, 1, 32)}<circle r="264" fill="#D9533B"/><circle r="220" fill="#FFFAF0"/>
            ${drawRadial(12, drawStroke('M0 -194V-172', '#33254A', 9))}${drawStroke('M0 -146V0L88 -52', '#33254A', 18)}<circle r="20" fill="#D9533B"/>
        </g>
        ${drawRepeated(3, (index) => drawTitle('z', 1270 + index * 66, 290 - index * 50, 70 + index * 34, '#D9533B'))}
        ${drawOverline('LATE CHECK-OUT', 820, 300, 26, '#B23A25')}${drawTitle('Sleep in.', 812, 470, 170, '#33254A')}
        ${drawBody('Keep your room until 14:00\nfor 90 lei. Just tell reception\nthe night before.', 820, 580, 44, '#33254A')}`;
}

function drawBikeHire() {
    const wheel = `${drawRadial(16, drawStroke('M0 0V-136', '#56706A', 3))}<circle r="142" fill="none" stroke="#1E332C" stroke-width="18"/>`;
    const flower = `${drawRadial(6, '<circle cy="-16" r="11" fill="#FFF"/>')}<circle r="9" fill="#F2B544"/>`;

    return `<rect width="1600" height="900" fill="#FCEFC0"/><circle cx="1330" cy="230" r="140" fill="#F8C648"/>
        <path d="M0 720Q400 560 860 600T1600 480V900H0Z" fill="#BBD495"/>${drawEach([110, 210, 330], (x, index) => drawAt(x, 790, drawFir('#5C9463'), 0.7 + (index % 2) * 0.3))}
        <rect y="780" width="1600" height="120" fill="#2E6247"/>
        <g transform="translate(900 630)">
            ${wheel}${drawAt(450, 0, wheel)}${drawStroke('M0 0L116 -220L190 0ZM116 -220H376L190 0M450 0L358 -280', '#D9482F', 19)}
            ${drawStroke('M116 -224L102 -266M358 -280L348 -320H296M190 0l30 52h30', '#1E332C', 14)}${drawStroke('M66 -274H142', '#6B3A26', 26)}<circle cx="190" r="30" fill="#1E332C"/>
            ${drawEach([418, 462, 502], (x, index) => drawAt(x, -306 - (index % 2) * 22, flower))}<path d="M386 -290H530L512 -196H410Z" fill="#B9803C"/>
        </g>
        ${drawTitle('Borrow\na bicycle', 92, 230, 160, '#1E332C')}${drawBody('The river path starts\ntwo streets away.', 100, 480, 40, '#1E332C')}
        ${drawHeading('Free for guests  ·  Helmets and maps at reception', 100, 854, 40, '#FCEFC0')}`;
}

export const LOBBY_POSTERS = [
    {name: 'Welcome', draw: drawWelcome},
    {name: 'Welcome in three languages', draw: drawGreeting, isPortrait: true},
    {name: 'Find your way', draw: drawWayfinding},
    {name: 'Guest Wi-Fi', draw: drawWifi},
    {name: 'Late check-out', draw: drawLateCheckOut},
    {name: 'Borrow a bicycle', draw: drawBikeHire},
];
