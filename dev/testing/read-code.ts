import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    ),
  },
});

/** Decodes the code in a PNG with ZXing, which shares nothing with the app's encoders. */
export async function readCode(png) {
  const [result] = await readBarcodes(new Uint8Array(png), {
    textMode: 'Plain',
  });
  return result?.text;
}
