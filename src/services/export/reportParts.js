// Builders of the view objects that reportTemplate.js renders.

// Outlines on a 24 × 24 grid.
export const ICON_PATHS = {
  house: 'M2 12 12 3l10 9M5 10v11h14V10M9 13h6M9 17h4',
  person: 'M8 8a4 4 0 1 0 8 0 4 4 0 1 0-8 0M4 21c0-8 16-8 16 0',
  clock: 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0M12 7v5l3 2',
  moon: 'M10 3a9 9 0 1 0 11 11A8 8 0 0 1 10 3',
  calendar: 'M4 5h16v16H4zM4 10h16M8 3v4M16 3v4',
  umbrella: 'M3 12a9 9 0 0 1 18 0zM12 12v9M8 21h8',
  banknote: 'M2 6h20v12H2zM10 12a2 2 0 1 0 4 0 2 2 0 1 0-4 0',
  note: 'M5 3h10l4 4v14H5zM9 11h6M9 16h6',
  list: 'M4 6h1M9 6h11M4 12h1M9 12h11M4 18h1M9 18h11',
  sliders: 'M4 8h16M9 5v6M4 16h16M15 13v6',
};

export function createIcon(name, tone = 'info') {
  return {path: ICON_PATHS[name], tone};
}

export function createBadge(label, tone) {
  return {badge: {label, tone}};
}

/** Marks `text` as taking its direction from its own first letter. */
export function createUserText(text) {
  return {userText: text};
}

/**
 * `columns` are `{key, width, alignment}`, with widths in percent. `rows` are
 * `{cells, details, rowClass}`: a cell is text, a badge or user text, and each
 * of `details` is a full-width line below the cells.
 */
export function createTable(t, columns, rows) {
  return {
    columns: columns.map(column => ({
      ...column,
      label: t(`report:columns.${column.key}`),
    })),
    rows: rows.map(({cells, details = [], rowClass}) => ({
      rowClass,
      details: details.filter(Boolean),
      cells: cells.map((cell, index) => ({
        ...columns[index],
        ...(typeof cell === 'string' ? {text: cell} : cell),
      })),
    })),
  };
}

/** Puts the heading of section `key` on the first of `blocks`, or on its empty text. */
export function createSection(t, {key, iconName, description}, blocks) {
  const [firstBlock, ...otherBlocks] =
    blocks.length > 0 ? blocks : [{emptyText: t(`report:${key}.empty`)}];
  const title = t(`report:${key}.title`);
  const heading = {title, description, icon: createIcon(iconName)};
  return [{...firstBlock, heading}, ...otherBlocks];
}
