import { render, screen } from '@testing-library/react-native';
import { DevicePdfViewer } from './DevicePdfViewer';

function renderNativeViewer(props) {
  render(<DevicePdfViewer uri="file:///a.pdf" mode="full" accessibilityLabel="PDF" onError={jest.fn()} {...props} />);
  return screen.UNSAFE_getByType('Pdf').props;
}

it('loads the local file without trusting all certificates', () => {
  expect(renderNativeViewer({})).toMatchObject({ source: { uri: 'file:///a.pdf' }, trustAllCerts: false });
});

it.each([
  ['preview', true],
  ['full', false],
])('passes mode %s as singlePage=%s', (mode, singlePage) => {
  expect(renderNativeViewer({ mode })).toMatchObject({ singlePage });
});

it('reports a file that cannot be drawn', () => {
  const onError = jest.fn();

  renderNativeViewer({ onError }).onError('damaged');

  expect(onError).toHaveBeenCalledWith('damaged');
});
