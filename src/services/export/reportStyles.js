import palette from '@constants/palette.json';

export const PAGE_MARGIN_POINTS = 40;

const colors = palette.light;
const TONES = ['success', 'warning', 'danger', 'info', 'neutral'];

// The report loads no font file. The web view takes the first that it has.
const FONT_FAMILIES = {
  en: `Poppins, 'Avenir Next', Roboto, sans-serif`,
  ar: `'IBM Plex Sans Arabic', -apple-system, Roboto, 'Noto Sans Arabic', sans-serif`,
  ja: `'Zen Kaku Gothic New', 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif`,
};

const TONE_RULES = TONES.map(
  tone =>
    `.${tone} {background: ${colors[`${tone}Background`]}; color: ${colors[`${tone}Text`]}}`,
).join('\n');

// Lengths are whole pixels: fractions and percentage margins can hang iOS.
// Text never depends on a background, which iOS before 16.4 may not print.
export function createReportStyles({language, direction}) {
  const startSide = direction === 'rtl' ? 'right' : 'left';
  const fontFamily = FONT_FAMILIES[language];
  return `
/* iOS takes its margins from the library's padding option, Android from here. */
@supports not (-webkit-touch-callout: none) {
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-center {content: counter(page); font: 9px ${fontFamily}; color: ${colors.textSecondary}}
  }
}
* {box-sizing: border-box; margin: 0; padding: 0}
html {-webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none}
body {padding: 0 1px; font: 11px/16px ${fontFamily}; color: ${colors.textPrimary}; overflow-wrap: anywhere}
h1 {font-size: 24px; line-height: 34px; font-weight: 600}
h2 {font-size: 16px; line-height: 24px; font-weight: 600}
h3 {font-size: 12px; line-height: 20px; font-weight: 600}
svg {flex: none; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round}
.caption {color: ${colors.textSecondary}; font-size: 10px; font-weight: 400}
.row {display: flex; align-items: center}

.masthead {justify-content: space-between; padding-bottom: 12px; border-bottom: 2px solid ${colors.primary}}
.brand {color: ${colors.primaryText}; font-size: 18px; line-height: 28px; font-weight: 600}
.brand svg {width: 26px; height: 26px; margin-inline-end: 8px}
.person {margin: 20px 0 16px}
.person p {font-size: 13px; line-height: 20px; color: ${colors.textSecondary}}
.icon {display: flex; flex: none; align-items: center; justify-content: center; width: 28px; height: 28px; border-radius: 28px}
.icon svg {width: 16px; height: 16px}
.person .icon {width: 56px; height: 56px; margin-inline-end: 16px}
.person .icon svg {width: 28px; height: 28px}

.card {padding: 12px 16px; border-radius: 12px; background: ${colors.surface}}
.facts {display: flex; justify-content: space-between}
.facts div + div {margin-inline-start: 16px}
.facts dd {font-size: 12px; line-height: 20px; font-weight: 600}
.tiles {display: flex; margin-top: 12px}
.tile {flex: 1; padding: 12px; border: 1px solid ${colors.divider}; border-radius: 12px}
.tile + .tile {margin-inline-start: 8px}
.tile strong {display: block; margin-top: 8px; font-size: 16px; line-height: 24px; font-weight: 600}

.block {padding-top: 12px; page-break-inside: avoid}
.new-page {page-break-before: always}
.heading {padding: 8px 0 6px}
.new-page .heading {padding-top: 0}
.heading .icon {margin-inline-end: 10px}
.subheading {justify-content: space-between; padding: 0 6px 4px}
.subheading h3 {flex: none; margin-inline-end: 16px}
.empty {padding: 8px 16px; border: 1px dashed ${colors.divider}; border-radius: 12px; color: ${colors.textSecondary}}
.note {white-space: pre-wrap; font-size: 12px; line-height: 19px; text-align: start}
.notice {margin-top: 12px; line-height: 18px}

/* Rows are block-level boxes because WebKit splits true table rows across pages. */
table {width: 100%; border-spacing: 0; table-layout: fixed}
tbody {display: block}
tr {display: flow-root; padding: 3px 0; border-bottom: 1px solid ${colors.divider}; page-break-inside: avoid}
th, td {display: block; min-height: 16px; float: ${startSide}; padding: 0 6px; text-align: start}
thead tr {padding: 5px 0; border: 0; border-radius: 6px; background: ${colors.surface}}
td {word-break: keep-all}
td bdi {word-break: normal}
th {font-size: 10px; font-weight: 500; color: ${colors.textSecondary}}
.end {text-align: end}
.detail {width: 100%; white-space: pre-wrap}
.week {padding-top: 6px; color: ${colors.infoText}}
.week td:first-child {font-weight: 600}
.badge {display: inline-block; padding: 0 6px; border-radius: 5px; font-size: 10px; font-weight: 500}
${TONE_RULES}`;
}
