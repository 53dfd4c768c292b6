import WebPage from './WebPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

it.each([
  ['https://hotel.invalid/rooms', true],
  ['http://hotel.invalid/', false],
  ['https://hotel.invalid@other.invalid/', false],
  ['tel:123', false],
  ['file:///page.html', false],
  ['about:blank', false],
])('allows navigation to %s: %s', (url, isAllowed) => {
  const { props } = WebPage({ url: 'https://hotel.invalid/' });
  expect(props.onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(
    isAllowed,
  );
});
