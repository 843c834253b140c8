import {createNameSortKey} from '@vitrina/contract';
import fc from 'fast-check';
import {createNameMatcher, getNameSortKey} from 'core/sync/recordKeys';
import {createRecordSet} from 'core/sync/recordSet';

const stepsArbitrary = fc.array(
    fc.record({
        type: fc.constantFrom('create', 'update', 'delete', 'startList', 'startGet', 'advance', 'advance', 'advance'),
        index: fc.nat(20),
        name: fc.constantFrom('Till 2', 'till 10', 'Ușă', 'usa', 'Bar'),
        hasEvent: fc.boolean(),
    }),
    {maxLength: 80, size: 'max'},
);

/** A server whose handling of reads, whose responses and whose events are all tasks that run in any order. Events can be lost. */
function createSimulation(recordSet) {
    const serverRecords = new Map();
    const tasks = [];
    let idCount = 0;

    const pickId = (index) => [...serverRecords.keys()][index % serverRecords.size];

    function writeRecord(record, hasEvent) {
        serverRecords.set(record.id, record);
        tasks.push(() => recordSet.mergeWritten([record]), ...(hasEvent ? [() => recordSet.mergeEvent([record])] : []));
    }

    function startRead(isListed, isComplete) {
        const requestTime = recordSet.beginRead();

        tasks.push(() => {
            const records = [...serverRecords.values()].filter(isListed);

            tasks.push(() => {
                recordSet.mergeRead(records, requestTime);

                if (isComplete) {
                    recordSet.removeRecords(recordSet.findUnlistedIds(new Set(records.map(({id}) => id)), requestTime));
                }
            });
        });
    }

    const stepHandlers = {
        create: ({name, hasEvent}) => writeRecord({id: `id-${idCount++}`, revision: 1, name}, hasEvent),
        update: ({name, hasEvent}, id) => id && writeRecord({id, revision: serverRecords.get(id).revision + 1, name}, hasEvent),
        delete: ({hasEvent}, id) => serverRecords.delete(id) && hasEvent && tasks.push(() => recordSet.removeRecords([id])),
        startList: () => startRead(() => true, true),
        startGet: (step, id) => startRead((record) => record.id === id, false),
        advance: ({index}) => tasks.splice(index % tasks.length, 1)[0]?.(),
    };

    return {serverRecords, tasks, runStep: (step) => stepHandlers[step.type](step, pickId(step.index))};
}

function sortRecords(records) {
    const getKey = ({name, id}) => `${createNameSortKey(name)}\u0000${id}`;

    return [...records].sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reordered responses and events never show an older state, restore a deleted record or drop an existing one', () => {
    const property = fc.property(stepsArbitrary, (steps) => {
        const recordSet = createRecordSet(getNameSortKey);
        const {serverRecords, tasks, runStep} = createSimulation(recordSet);
        const removedIds = [];

        function runCheckedStep(step) {
            const previousRecords = recordSet.getRecords();

            runStep(step);
            removedIds.push(...previousRecords.map(({id}) => id).filter((id) => !recordSet.getRecord(id)));
            expect({
                older: previousRecords.filter(({id, revision}) => recordSet.getRecord(id)?.revision < revision),
                restored: removedIds.filter(recordSet.getRecord),
                dropped: removedIds.filter((id) => serverRecords.has(id)),
            }).toEqual({older: [], restored: [], dropped: []});
        }

        function runRemainingTasks() {
            while (tasks.length > 0) {
                runCheckedStep({type: 'advance', index: tasks.length - 1});
            }
        }

        steps.forEach(runCheckedStep);
        runRemainingTasks();
        runCheckedStep({type: 'startList'});
        runRemainingTasks();
        expect(recordSet.getRecords()).toEqual(sortRecords(serverRecords.values()));
        expect(recordSet.getIds()).toEqual(recordSet.getRecords().map(({id}) => id));
    });

    fc.assert(property, {seed: 1, numRuns: 300});
});

test('at equal revisions the later request wins, whichever response arrives first', () => {
    const recordSet = createRecordSet(getNameSortKey);
    const requestTimes = [recordSet.beginRead(), recordSet.beginRead(), recordSet.beginRead()];

    [0, 2, 1].forEach((index) => recordSet.mergeRead([{id: 'a', revision: 1, name: 'Bar', lastSeenAt: index}], requestTimes[index]));
    expect(recordSet.getRecord('a').lastSeenAt).toBe(2);
});

test('optimistic changes stay on top of a newer confirmed record until they are reverted', () => {
    const recordSet = createRecordSet(getNameSortKey);

    recordSet.mergeEvent([{id: 'a', revision: 1, name: 'Bar', rotation: 0}]);

    const revertChanges = recordSet.applyOptimisticChanges(['a'], {rotation: 90, name: undefined});

    recordSet.mergeEvent([{id: 'a', revision: 2, name: 'Cafe', rotation: 0}]);
    expect(recordSet.getRecord('a')).toMatchObject({name: 'Cafe', rotation: 90});
    revertChanges();
    expect(recordSet.getRecord('a')).toMatchObject({name: 'Cafe', rotation: 0});
});

test("one record's change computes one sort key and keeps the list of ids", () => {
    const getSortKey = jest.fn(getNameSortKey);
    const recordSet = createRecordSet(getSortKey);

    recordSet.mergeCached(Array.from({length: 1_000}, (_, index) => ({id: `id-${index}`, revision: 1, name: `Till ${index}`})));

    const ids = recordSet.getIds();

    getSortKey.mockClear();
    recordSet.mergeEvent([{id: 'id-7', revision: 2, name: 'Till 7'}]);
    expect(recordSet.getIds()).toBe(ids);
    expect(recordSet.getRecords()[7].revision).toBe(2);
    expect(getSortKey).toHaveBeenCalledTimes(1);
});

test('search text ignores case and accents', () => {
    expect(['sedinta o', 'sedinta u', ' '].map((query) => createNameMatcher(query)({name: 'Ședință  Ő'}))).toEqual([true, false, true]);
});
