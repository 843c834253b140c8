import {screen} from '@testing-library/react-native';
import {pressControls} from 'app/__tests__/interactions';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

const buildFile = (name, type) => ({uri: `file:///${name}`, name, type, sizeBytes: 1_000});

test('"Choose a file" uploads a PDF, and asks for a presentation as a PDF without sending it', async () => {
    const {device, server} = await renderApp();
    const files = ['Menu.pdf', 'Offers.pptx'].map((name) => buildFile(name, 'document'));

    device.mediaPicker.pickFiles.mockResolvedValueOnce({status: 'picked', files});
    server.holdRequest('POST /media');
    await pressControls('dashboard-upload', 'action-file');

    expect(server.listRequests('POST /media').map(({body}) => body.name)).toEqual(['Menu.pdf']);
    expect(screen.getAllByTestId('upload-row')[0]).toHaveTextContent(/^Offers.pptx.*Save it as a PDF/);
    expect(screen.queryByTestId('upload-retry')).toBeNull();
    expect(device.fileStore.discardPickedFile.mock.calls).toEqual([[files[1]]]);
});

test.each([
    [{status: 'picked', files: [buildFile('tour.mov', 'video')]}, 1],
    [{status: 'cancelled'}, 0],
])('shows "Preparing…" until the picker reports %j', async (result, expectedRowCount) => {
    const {device} = await renderApp();
    let resolvePick;

    device.mediaPicker.pickFromLibrary.mockReturnValueOnce(new Promise((resolve) => (resolvePick = resolve)));
    await pressControls('dashboard-upload', 'action-library');
    expect(screen.getByTestId('upload-preparing')).toHaveTextContent(/^Preparing…/);

    await runAndFlush(() => resolvePick(result));
    expect([screen.queryByTestId('upload-preparing'), screen.queryAllByTestId('upload-row').length]).toEqual([null, expectedRowCount]);
});
