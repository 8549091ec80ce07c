// Conversion between text and the byte strings that `btoa` and `atob` use, by
// the engine's own URI functions. react-native-fs's `utf8` mode converts in
// JavaScript, which is slow and throws on a lone surrogate.

// From a non-ASCII character to the next quote or line end, so that a whole
// sentence converts in one call and ASCII text needs none.
const NON_ASCII_RUN = /[\u0080-\uffff][^"\n]*/g;

/** Returns one character per byte. A lone surrogate becomes U+FFFD. */
export function encodeUtf8(text) {
  return text.replace(NON_ASCII_RUN, run =>
    unescape(encodeURIComponent(run.toWellFormed())),
  );
}

/** Throws a `URIError` if `bytes` is not UTF-8. */
export function decodeUtf8(bytes) {
  return bytes.replace(NON_ASCII_RUN, run => decodeURIComponent(escape(run)));
}
