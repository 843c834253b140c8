import {screen} from '@testing-library/react-native';
import {pressControls} from 'app/__tests__/interactions';
import {buildMedia} from '../../../../../dev/inMemoryServer';
import {renderMediaPath} from './mediaFixtures';

const pageUrls = [1, 2, 3].map((page) => `https://files.test/page${page}.jpg`);
const menu = buildMedia({name: 'Menu', type: 'document', pageCount: 3, url: pageUrls[0], pageUrls});

test('Media detail pages through a PDF, and stops at its ends', async () => {
    await renderMediaPath(`media/${menu.id}`, {data: {media: [menu]}});
    expect(screen.getByTestId('media-fact-pageCount')).toHaveTextContent('Pages3');
    expect(screen.getByTestId('media-page-previous')).toBeDisabled();

    await pressControls('media-page-next', 'media-page-next');
    expect(screen.getByTestId('media-page-position')).toHaveTextContent('Page 3 of 3');
    expect(screen.getByTestId('media-page-next')).toBeDisabled();
    expect(screen.UNSAFE_queryAllByProps({uri: pageUrls[2]})).not.toHaveLength(0);
    expect(screen.UNSAFE_queryAllByProps({uri: pageUrls[0]})).toHaveLength(0);
});

test.each([
    ['document_encrypted', /needs a password/],
    ['document_too_long', /more than 100 pages/],
    ['file_too_complex', /more time or memory/],
])('a PDF that failed with %s shows its reason', async (failureCode, expectedText) => {
    const media = buildMedia({type: 'document', status: 'failed', failureCode});

    await renderMediaPath(`media/${media.id}`, {data: {media: [media]}});
    expect(screen.getByTestId('media-failure')).toHaveTextContent(expectedText);
});
