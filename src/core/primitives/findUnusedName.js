/** Returns the first of `formatName(firstNumber)`, `formatName(firstNumber + 1)`, … that none of `records` has. */
export function findUnusedName(records, formatName, firstNumber = 1) {
    const usedNames = new Set(records.map(({name}) => name));
    let number = firstNumber;

    while (usedNames.has(formatName(number))) {
        number += 1;
    }

    return formatName(number);
}
