/** A node:test reporter that writes `{passed, failed, skipped}` as JSON. Unlike Node's own summary, it counts a skipped suite. */
export default async function* countResults(events) {
    const counts = {passed: 0, failed: 0, skipped: 0};

    for await (const {type, data} of events) {
        if (type !== 'test:pass' && type !== 'test:fail') {
            continue;
        }

        if (data.skip || data.todo) {
            counts.skipped += 1;
        } else if (data.details.type !== 'suite') {
            counts[type === 'test:pass' ? 'passed' : 'failed'] += 1;
        }
    }

    yield JSON.stringify(counts);
}
