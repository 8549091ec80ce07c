import {
  FONT_FAMILIES,
  MIN_LINE_HEIGHT_RATIOS,
  TYPE_SCALE,
} from '@constants/theme';

const SCRIPT_PATTERNS = {
  ar: /[\u0600-\u06ff]/,
  ja: /[\u3040-\u30ff\u4e00-\u9fff]/,
};

/** Text in another script, such as an Arabic name in English, gets that font. */
function getFontLanguage(text, language) {
  if (typeof text !== 'string' || SCRIPT_PATTERNS[language]?.test(text)) {
    return language;
  }
  const script = Object.keys(SCRIPT_PATTERNS).find(key =>
    SCRIPT_PATTERNS[key].test(text),
  );
  return script ?? language;
}

export function getFontStyle({text, language, variant, weight}) {
  const fontLanguage = getFontLanguage(text, language);
  const {fontSize, lineHeight, weight: defaultWeight} = TYPE_SCALE[variant];
  const minLineHeight = fontSize * MIN_LINE_HEIGHT_RATIOS[fontLanguage];
  return {
    fontFamily: FONT_FAMILIES[fontLanguage][weight ?? defaultWeight],
    fontSize,
    lineHeight: Math.max(lineHeight, Math.ceil(minLineHeight)),
  };
}
