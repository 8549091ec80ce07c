import iconFontUrl from '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

export const ICON_FONT_FAMILY = 'MaterialDesignIcons';

const FONT_URL_BY_PATH = import.meta.glob('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

async function loadFont(family, url) {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load());
}

/** Registers each font under its file name, as the phones do. */
export function loadFonts() {
  return Promise.all([
    loadFont(ICON_FONT_FAMILY, iconFontUrl),
    ...Object.entries(FONT_URL_BY_PATH).map(([fontPath, url]) =>
      loadFont(fontPath.split('/').pop().replace('.ttf', ''), url),
    ),
  ]);
}
