import {isVideoSitePage} from '../isVideoSitePage';

test.each([
    [' YouTube.com/watch?v=abc ', true],
    ['https://m.youtube.com/shorts/abc', true],
    ['youtu.be/abc?si=1', true],
    ['https://vimeo.com/channels/staff/123', true],
    ['www.tiktok.com/@cafe/video/123', true],
    ['facebook.com/cafe/videos/123', true],
    ['youtube.com/embed/abc', false],
    ['player.vimeo.com/video/123', false],
    ['facebook.com/watchmakers', false],
    ['notyoutube.com/watch?v=abc', false],
    ['example.com/?next=youtube.com/watch', false],
    ['', false],
])('isVideoSitePage(%p) is %p', (address, expected) => {
    expect(isVideoSitePage(address)).toBe(expected);
});
