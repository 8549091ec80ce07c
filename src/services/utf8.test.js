import fc from 'fast-check';
import {decodeUtf8, encodeUtf8} from './utf8';

const anyText = fc.string({unit: 'binary'});

test('encodeUtf8 gives the same bytes as Node', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(encodeUtf8(text)).toBe(Buffer.from(text).toString('latin1'));
    }),
  );
});

test('decodeUtf8 reverses encodeUtf8', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(decodeUtf8(encodeUtf8(text))).toBe(text);
    }),
  );
});

test('decodeUtf8 throws on an incomplete character', () => {
  expect(() => decodeUtf8(encodeUtf8('م').slice(0, 1))).toThrow(URIError);
});
