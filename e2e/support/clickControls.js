/** Clicks each of `testIds` in turn. `scope` is an opened app or a locator. */
export async function clickControls(scope, ...testIds) {
    for (const testId of testIds) {
        await scope.getByTestId(testId).click();
    }
}
