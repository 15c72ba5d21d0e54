import { render, screen } from '@testing-library/react-native';
import jsQR from 'jsqr';
import Svg, { Path } from 'react-native-svg';
import { QrCode } from './QrCode';

const PIXELS_PER_MODULE = 4;
const BYTES_PER_PIXEL = 4;

function decodeRenderedCode() {
  const { viewBox } = screen.UNSAFE_getByType(Svg).props;
  const darkModules = new Set(screen.UNSAFE_getByType(Path).props.d.match(/\d+ \d+/g));
  const width = Number(viewBox.split(' ')[2]) * PIXELS_PER_MODULE;
  const pixels = new Uint8ClampedArray(width * width * BYTES_PER_PIXEL).map((_, byteIndex) => {
    const pixelIndex = Math.floor(byteIndex / BYTES_PER_PIXEL);
    const x = Math.floor((pixelIndex % width) / PIXELS_PER_MODULE);
    const y = Math.floor(pixelIndex / width / PIXELS_PER_MODULE);
    return darkModules.has(`${x} ${y}`) ? 0 : 255;
  });
  return jsQR(pixels, width, width).data;
}

it('draws a symbol that decodes to text', () => {
  const url = 'https://asia-northeast1-sanpoint.example/serveStaticPage/join?code=W4RK8N2P';
  render(<QrCode text={url} label="QR code" />);
  expect(decodeRenderedCode()).toBe(url);
});
