import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { QrScanner } from './QrScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };
const props = { onScan: jest.fn(), onPermissionDenied: jest.fn() };

function renderScanner(permission) {
  useCameraPermissions.mockReturnValue([permission]);
  render(<QrScanner {...props} />);
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('requests the camera permission when it mounts', () => {
  renderScanner(null);

  expect(useCameraPermissions).toHaveBeenCalledWith({ request: true });
});

it.each([null, DENIED])('renders no camera when the permission is %j', (permission) => {
  renderScanner(permission);

  expect(screen.toJSON()).toBeNull();
});

it.each([
  [0, null],
  [0, GRANTED],
  [1, DENIED],
])('calls onPermissionDenied %i times when the permission is %j', (expectedCount, permission) => {
  renderScanner(permission);

  expect(props.onPermissionDenied).toHaveBeenCalledTimes(expectedCount);
});

it('reports consecutive scans of one code once', () => {
  renderScanner(GRANTED);

  for (const data of ['FIRST', 'FIRST', 'SECOND']) {
    fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data });
  }

  expect(props.onScan.mock.calls).toEqual([['FIRST'], ['SECOND']]);
});
