const CURRENCY = '(?:[€$£¥₺₴₽₹]|(?:lei|leu|ron|euró|euro|eur|forint|ft|huf|usd|gbp|chf|mdl|zł|kč|kr|лв)\\.?)';
const AMOUNT = "(?:\\d{1,3}(?:[ .,']\\d{3})+|\\d+)(?:[.,](?:\\d{1,2}|[-–]))?";
const AMOUNT_WITH_CURRENCY = `(?:${CURRENCY} ?)?${AMOUNT}(?: ?${CURRENCY})?`;
const MONEY = `(?:${CURRENCY} ?${AMOUNT}|${AMOUNT} ?${CURRENCY})`;
const PREFIX = '(?:(?:from|de la) )?';
const SECOND_AMOUNT = `(?:(?: ?/ ?|[-–])${AMOUNT_WITH_CURRENCY})?`;
const UNIT = '(?: ?/ ?(?:\\d+ ?)?[^\\d\\s]+|-t[óő]l)?';
const PRICE = `${PREFIX}${AMOUNT_WITH_CURRENCY}${SECOND_AMOUNT}${UNIT}`;

const CURRENCY_CELL = new RegExp(`^${CURRENCY}$`, 'i');
const MONEY_CELL = new RegExp(`^${MONEY}$`, 'i');
const PRICE_CELL = new RegExp(`^${PRICE}$`, 'i');
// A comma or a single dot separates only after a non-digit, since it is otherwise a decimal mark.
const TRAILING_PRICE = new RegExp(`^(.*?(?:[-–—:=_… ]|\\D[.,]|(?=[€$£])))(${PRICE})\\.?$`, 'i');
// Only an amount with a currency is taken for a price before its label, or for one of several prices.
const LEADING_PRICE = new RegExp(`^(${MONEY})[-–—:… ][-–—:…. ]*([^\\d]+)$`, 'i');
const TRAILING_PRICES = new RegExp(`^(.*?[^\\d ]) (${MONEY}(?: ${MONEY})+)$`, 'i');
const TRAILING_TEXT_PRICE = /^(.+)(?:\.{2,}|…| [-–—] )(.+)$/;
const LEADING_BULLET = /^(?:[-–—*] |[•·◦▪] ?)/;
const TRAILING_SEPARATORS = /(?:[-–—:=_…, ]|\.{2}| \.)[-–—:=_…,. ]*$/;
const QUOTED_CELL = ' *"(?:[^"]|"")*" *';
// A comma and a space before an unquoted cell is punctuation.
const CSV_CELL = `(?:${QUOTED_CELL}|(?! )[^",]*)`;
// Without a quoted cell, a comma can be a decimal mark.
const QUOTED_CSV_LINE = new RegExp(`^(?=.*")${CSV_CELL}(?:,${CSV_CELL})+$`);
// A longer line is no row. It is left whole for the operator to see, and the patterns never run on it.
const MAX_PARSED_LINE_LENGTH = 300;

function normalizeCell(cell) {
    const text = cell.replace(/\s+/g, ' ').trim();

    return /^".*"$/.test(text) && !text.slice(1, -1).replace(/""/g, '').includes('"') ? text.slice(1, -1).replace(/""/g, '"').trim() : text;
}

/** Returns the cells that are not empty. A quoted one can contain the delimiter. */
function splitCells(line) {
    const delimiters = (line.includes('\t') && '\t') || (QUOTED_CSV_LINE.test(line) ? ',' : ';|');
    const cellPattern = new RegExp(`${QUOTED_CELL}(?![^${delimiters}])|[^${delimiters}]+`, 'g');

    return line.match(cellPattern).map(normalizeCell).filter(Boolean);
}

/**
 * The prices are the cells with an amount and a currency, such as one for each size. Without any, the price is the last cell that looks like
 * one, with a currency from a neighbouring cell, or else the last cell.
 */
function parseCells(cells) {
    const moneyCells = cells.filter((cell) => MONEY_CELL.test(cell));

    if (moneyCells.length > 0 && moneyCells.length < cells.length) {
        return {label: cells.filter((cell) => !moneyCells.includes(cell)).join(' '), price: moneyCells.join(' / ')};
    }

    const amountIndex = cells.map((cell, index) => index > 0 && PRICE_CELL.test(cell)).lastIndexOf(true);
    const priceIndex = amountIndex < 0 ? cells.length - 1 : amountIndex;
    const isPriceCell = (cell, index) =>
        index === priceIndex || (index > 0 && Math.abs(index - priceIndex) === 1 && CURRENCY_CELL.test(cell));

    return {label: cells.filter((cell, index) => !isPriceCell(cell, index)).join(' '), price: cells.filter(isPriceCell).join(' ')};
}

/** Returns `[label, price]` with the separators between them, or undefined. */
function splitText(text) {
    const match = TRAILING_PRICES.exec(text) ?? TRAILING_PRICE.exec(text);

    return match?.slice(1) ?? LEADING_PRICE.exec(text)?.slice(1).reverse() ?? TRAILING_TEXT_PRICE.exec(text)?.slice(1);
}

function parseText(text) {
    const parts = text.length > MAX_PARSED_LINE_LENGTH ? undefined : splitText(text);
    const label = parts?.[0].replace(TRAILING_SEPARATORS, '');
    const price = parts?.[1].replace(/^[. ]+/, '');

    return label && price ? {label, price} : {label: text.replace(/:$/, ''), price: ''};
}

/**
 * Splits text from a note or a spreadsheet into one row for each line that has a letter or a digit. Prices stay as they were written.
 *
 * @returns {import('@vitrina/contract').SignRow[]} A line without a price has an empty `price`.
 */
export function parsePastedRows(text) {
    return text
        .split(/[\r\n\u2028\u2029]+/)
        .filter((line) => /[^\s,;|"*•=_.:…–—-]/.test(line))
        .map((line) => {
            const cells = splitCells(line);
            const {label, price} = cells.length > 1 ? parseCells(cells) : parseText(cells[0]);

            return {label: label.replace(LEADING_BULLET, ''), price};
        });
}
