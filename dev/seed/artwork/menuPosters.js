import {
    drawAt,
    drawCitrusSlice,
    drawEach,
    drawLeaf,
    drawPlate,
    drawRadial,
    drawScattered,
    drawSparkle,
    drawSprig,
    drawStroke,
} from './shapes.js';
import {drawBody, drawHeading, drawOverline, drawPriceList, drawTitle} from './typography.js';

const TOMATO = `<circle r="38" fill="#DE3F2B"/>${drawRadial(4, '<ellipse cy="-17" rx="10" ry="11" fill="#F88F62"/>')}`;

function drawBreakfastMenu() {
    const egg = `<path d="M-120 -20C-130 -100 -40 -140 30 -120S150 -60 128 20S60 140 -20 122S-112 50 -120 -20Z" fill="#FFFBF0"/>
        <circle r="54" fill="#F7A81B"/>${drawStroke('M-32 -12Q-26 -30 -8 -34', '#FFE08A', 10)}`;
    const rows = [
        ['Farm eggs, any style', 'Sourdough, roast tomato, basil', '28 lei'],
        ['Avocado toast', 'Poached egg, radish, chilli', '32 lei'],
        ['House granola', 'Sheep’s yoghurt, forest berries', '24 lei'],
        ['Shepherd’s board', 'Three cheeses, ham, zacuscă', '38 lei'],
    ];

    return `<rect width="1600" height="900" fill="#FFF3D6"/><rect x="940" width="660" height="900" fill="#F6BE3B"/>
        <g transform="translate(1265 400)">
            ${drawStroke('M100 240L230 560', '#2A2623', 76)}${drawPlate(290, '#2A2623')}<circle r="256" fill="#413A35"/>
            ${drawAt(-80, -70, egg)}${drawAt(88, 88, egg, 0.92, 70)}${drawAt(130, -115, TOMATO, 1.2)}${drawAt(-125, 130, TOMATO, 1.1)}
            ${drawAt(160, -50, drawLeaf('#74B559'), 0.7, 110)}${drawAt(-70, 170, drawLeaf('#74B559'), 0.7, 130)}
            ${drawScattered(40, [-170, -160, 340, 330], '<circle r="4" fill="#413A35"/>')}
        </g>
        ${drawOverline('EVERY DAY UNTIL 11:00', 100, 130, 26, '#B2500F')}${drawTitle('Breakfast', 92, 272, 150, '#33220F')}
        ${drawPriceList(rows, {left: 100, right: 840, top: 400, rowHeight: 122, color: '#33220F', accentColor: '#B2500F'})}`;
}

function drawCoffeeMenu() {
    const cupPath = 'M-120 -200H120V-100A100 100 0 0 1 20 0H-20A100 100 0 0 1 -120 -100Z';
    const drinks = [
        {name: 'Espresso', price: '10 lei', scale: 0.7, coffeeHeight: 130, milkHeight: 156, foamHeight: 0},
        {name: 'Flat white', price: '16 lei', scale: 0.86, coffeeHeight: 84, milkHeight: 164, foamHeight: 184},
        {name: 'Cappuccino', price: '15 lei', scale: 0.95, coffeeHeight: 62, milkHeight: 120, foamHeight: 200},
        {name: 'Honey latte', price: '18 lei', scale: 1.04, coffeeHeight: 44, milkHeight: 160, foamHeight: 200},
    ];
    const drawLayer = (height, color) => `<rect x="-120" y="${-height}" width="240" height="${height}" fill="${color}"/>`;
    const drawCup = (drink) => `<g clip-path="url(#cup)">
            ${drawLayer(drink.foamHeight, '#FFF6E6')}${drawLayer(drink.milkHeight, '#E0A664')}${drawLayer(drink.coffeeHeight, '#96501F')}
        </g>
        ${drawStroke(`${cupPath}M120 -168C180 -172 180 -88 120 -90M-120 22H120`, '#F8E5C8', 11)}
        ${drawEach([-44, 0, 44], (x) => drawStroke(`M${x} -232c-22 -26 22 -40 0 -70`, '#8C6244', 9))}`;
    const drawDrink = (drink) => `${drawAt(0, 0, drawCup(drink), drink.scale)}
        ${drawHeading(drink.name, 0, 108, 46, '#F8E5C8', 'center')}${drawTitle(drink.price, 0, 170, 46, '#EDA552', 'center')}`;

    return `<rect width="1600" height="900" fill="#382015"/><clipPath id="cup"><path d="${cupPath}"/></clipPath>
        ${drawOverline('ROASTED IN SIBIU THIS WEEK', 100, 130, 26, '#EDA552')}${drawTitle('Morning brew', 92, 272, 150, '#F8E5C8')}
        ${drawEach(drinks, (drink, index) => drawAt(220 + index * 370, 640, drawDrink(drink)))}`;
}

function drawLunchMenu() {
    const noodle = 'M-40 -170C90 -210 190 -70 100 20S-60 40 -20 -30';
    const rows = [
        ['Tagliatelle al pomodoro', 'Cherry tomato, basil, aged cheese', '39 lei'],
        ['Chicken paprikash', 'Egg dumplings, sour cream', '44 lei'],
        ['Roast beetroot salad', 'Goat’s cheese, walnuts, honey', '34 lei'],
        ['Soup and a main', 'Ask for today’s pair', '49 lei'],
    ];

    return `<rect width="1600" height="900" fill="#12423A"/><circle cx="290" cy="450" r="440" fill="#1B5549"/>
        <g transform="translate(310 450)">
            ${drawPlate(345, '#F5F0E1')}<circle r="176" fill="#D9952F"/>
            ${drawRadial(13, drawStroke(noodle, '#D9952F', 27) + drawStroke(noodle, '#F8CF6B', 19))}
            ${drawRadial(5, drawAt(40, -155, TOMATO))}${drawRadial(3, drawAt(0, 0, drawLeaf('#3F9349'), 1, 20))}
            ${drawScattered(36, [-170, -170, 340, 340], '<rect width="14" height="7" rx="2" fill="#FFFBEA"/>')}
        </g>
        ${drawOverline('11:00 TO 17:00', 800, 130, 26, '#F8CF6B')}${drawTitle('Lunch menu', 792, 268, 126, '#F5F0E1')}
        ${drawPriceList(rows, {left: 800, right: 1510, top: 400, rowHeight: 122, color: '#F5F0E1', accentColor: '#F8CF6B'})}`;
}

function drawDinnerMenu() {
    const listStyle = {top: 660, rowHeight: 122, color: '#F4EEDF', accentColor: '#E9BC62'};
    const starters = [
        ['Wild mushroom tart', 'Thyme, smoked curd', '42 lei'],
        ['Mountain trout', 'Brown butter, lemon, polenta', '68 lei'],
    ];
    const mains = [
        ['Duck with quince', 'Red cabbage, juniper', '79 lei'],
        ['Papanași', 'Sour cream, blueberry jam', '29 lei'],
    ];

    return `<rect width="1600" height="900" fill="#14213F"/>
        <g transform="translate(1130 295) rotate(-8)">
            <ellipse rx="400" ry="215" fill="#F4EEDF"/><ellipse rx="366" ry="184" fill="none" stroke="#3558A2" stroke-width="9" stroke-dasharray="1 20" stroke-linecap="round"/>
            ${drawAt(-170, -85, drawSprig('#5B9463'), 0.62, 84)}
            <path d="M190 0L310 -72Q280 0 310 72ZM-50 -70L40 -122L90 -50Z" fill="#55809B"/>
            <path d="M-300 0C-190 -124 80 -104 230 0C80 104 -190 124 -300 0Z" fill="#8DB2C4"/><path d="M-300 0Q0 40 230 0C80 104 -190 124 -300 0Z" fill="#E9B9A4"/>
            ${drawStroke('M-180 -56Q-146 0 -180 58M-80 -44l-22 70M-10 -46l-22 72M60 -36l-20 60', '#44687F', 8)}<circle cx="-232" cy="-14" r="11" fill="#14213F"/>
            ${drawEach([40, 115], (x) => drawAt(x, 122 - x / 4, drawCitrusSlice('#EFC12F', '#F9DF6F'), 0.54))}
        </g>
        ${drawOverline('FROM 17:00', 100, 170, 26, '#E9BC62')}${drawTitle('Dinner\nat Salvia', 92, 316, 146, '#F4EEDF')}
        ${drawPriceList(starters, {...listStyle, left: 100, right: 750})}${drawPriceList(mains, {...listStyle, left: 850, right: 1500})}`;
}

function drawWineList() {
    const drawBottle = (color, foilColor) => `
        <path d="M-22 -600H22V-470C22 -420 76 -410 76 -340V-14Q76 0 62 0H-62Q-76 0 -76 -14V-340C-76 -410 -22 -420 -22 -470Z" fill="${color}"/>
        <rect x="-25" y="-606" width="50" height="104" rx="6" fill="${foilColor}"/><rect x="-76" y="-290" width="152" height="200" fill="#FBF0E0"/>
        ${drawAt(0, -112, drawSprig(foilColor), 0.31)}`;
    const rows = [
        ['Fetească Neagră', 'Dealu Mare · plum, black pepper', '28 lei'],
        ['Furmint', 'Tokaj · pear, flint', '30 lei'],
        ['Busuioacă rosé', 'Huși · rose petal, peach', '24 lei'],
    ];

    return `<rect width="1600" height="900" fill="#5A1429"/><path d="M900 810V400a310 310 0 0 1 620 0V810Z" fill="#C8605D"/>
        ${drawAt(1030, 810, drawBottle('#DCC56E', '#2F5B45'), 0.9)}${drawAt(1210, 810, drawBottle('#2A0C18', '#C8963C'), 1.06)}
        ${drawAt(1390, 810, drawBottle('#F7B4A2', '#7A1F38'), 0.9)}${drawStroke('M870 814H1550', '#FBF0E0', 8)}
        ${drawOverline('FROM OUR CELLAR', 100, 130, 26, '#F7B4A2')}${drawTitle('Wine by\nthe glass', 94, 264, 132, '#FBF0E0')}
        ${drawPriceList(rows, {left: 100, right: 780, top: 530, rowHeight: 122, color: '#FBF0E0', accentColor: '#F7B4A2'})}`;
}

function drawCocktailList() {
    const drawGlass = (pathData) => drawStroke(pathData, '#F3F7EC', 8);
    const negroni = `<path d="M-96 -160H96L90 -22H-90Z" fill="#EE5436"/>${drawAt(92, -206, drawCitrusSlice('#F58A1F', '#FBAE42'), 0.62)}
        <rect x="-36" y="-150" width="92" height="92" rx="14" fill="#FFF" opacity=".4" transform="rotate(-10)"/>${drawGlass('M-108 -210H108L100 0H-100Z')}`;
    const gimlet = `<path d="M-108 -280H108L0 -164Z" fill="#C4E07A"/>${drawAt(50, -280, drawLeaf('#6FBF84'), 1.1, 32)}
        ${drawGlass('M-146 -310H146L0 -152ZM0 -152V0M-72 0H72')}`;
    const fizz = `<rect x="-62" y="-250" width="124" height="228" fill="#B884DC"/>${drawStroke('M0 -50L44 -350L96 -372', '#F7C95C', 11)}
        ${drawScattered(14, [-48, -236, 96, 200], '<circle r="8" fill="#FFF" opacity=".6"/>')}${drawGlass('M-72 -300H72V0H-72Z')}`;
    const drinks = [
        [negroni, 'Plum negroni', '36 lei'],
        [gimlet, 'Sage gimlet', '34 lei'],
        [fizz, 'Lavender fizz', '32 lei'],
    ];
    const drawDrink = ([glass, name, price]) => `<path d="M-200 40V-210a200 200 0 0 1 400 0V40Z" fill="#0F5560"/>${glass}
        ${drawHeading(name, 0, 108, 44, '#F3F7EC', 'center')}${drawBody(price, 0, 160, 38, '#F7C95C', 'center')}`;

    return `<rect width="1600" height="900" fill="#08363F"/>${drawTitle('House cocktails', 800, 180, 132, '#F3F7EC', 'center')}
        ${drawEach([210, 1390], (x) => drawAt(x, 136, drawSparkle('#F7C95C'), 2.6))}
        ${drawEach(drinks, (drink, index) => drawAt(340 + index * 460, 670, drawDrink(drink)))}`;
}

export const MENU_POSTERS = [
    {name: 'Breakfast menu', draw: drawBreakfastMenu},
    {name: 'Morning brew', draw: drawCoffeeMenu},
    {name: 'Lunch menu', draw: drawLunchMenu},
    {name: 'Dinner menu', draw: drawDinnerMenu},
    {name: 'Wine by the glass', draw: drawWineList},
    {name: 'House cocktails', draw: drawCocktailList},
];
