import PdfViewer from './PdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

it('opens the file by its URI', () => {
  const viewer = PdfViewer({
    file: { uri: 'file:///lab.pdf' },
    onError: jest.fn(),
  });
  expect(viewer.props.source).toEqual({ uri: 'file:///lab.pdf' });
});
