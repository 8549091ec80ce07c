// Every value passes through an escaping {{tag}}. User text is in <bdi> or
// has dir="auto", so that its direction cannot reorder what surrounds it.

const ICON = `<span class="icon {{tone}}"><svg viewBox="0 0 24 24"><path d="{{path}}"/></svg></span>`;

// A ten-year report has 20,000 cells, so a plain cell has no inner element.
const CELL =
  '<td class="{{alignment}}" style="width:{{width}}%">{{text}}' +
  '{{#userText}}<bdi>{{userText}}</bdi>{{/userText}}' +
  '{{#badge}}<span class="badge {{tone}}">{{label}}</span>{{/badge}}</td>';

const TABLE = `<table>
<thead><tr>{{#columns}}<th class="{{alignment}}" style="width:{{width}}%">{{label}}</th>{{/columns}}</tr></thead>
<tbody>{{#rows}}<tr class="{{rowClass}}">{{#cells}}${CELL}{{/cells}}{{#details}}<td class="detail caption"><bdi>{{.}}</bdi></td>{{/details}}</tr>
{{/rows}}</tbody>
</table>`;

export const REPORT_PARTIALS = {icon: ICON, table: TABLE};

// A block stays on one page. A section's heading is inside its first block,
// since WebKit has no rule that keeps a heading with what follows it.
export const BLOCK_TEMPLATE = `<section class="block{{#startsPage}} new-page{{/startsPage}}">
{{#heading}}<div class="heading row">{{#icon}}{{>icon}}{{/icon}}<div><h2>{{title}}</h2><p class="caption">{{description}}</p></div></div>{{/heading}}
{{#subheading}}<div class="subheading row"><h3>{{title}}</h3><p class="caption"><bdi>{{name}}</bdi></p></div>{{/subheading}}
{{#table}}{{>table}}{{/table}}
{{#note}}<div class="card"><h3>{{date}}</h3><p class="note" dir="auto">{{text}}</p></div>{{/note}}
{{#emptyText}}<p class="empty">{{emptyText}}</p>{{/emptyText}}
{{#notice}}<p class="card notice info">{{notice}}</p>{{/notice}}
</section>`;

// `styles` and `blocksHtml` are the app's own output, not user text.
export const PAGE_TEMPLATE = `<!doctype html>
<html lang="{{language}}" dir="{{direction}}">
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>{{title}}</title>
<style>{{{styles}}}</style>
</head>
<body>
<header class="masthead row">
<div class="brand row"><svg viewBox="0 0 24 24"><path d="{{logoPath}}"/></svg>{{appName}}</div>
<div class="end"><h3>{{title}}</h3><p class="caption">{{dateLine}}</p></div>
</header>
<div class="person row">{{#avatar}}{{>icon}}{{/avatar}}<div><h1><bdi>{{name}}</bdi></h1><p><bdi>{{role}}</bdi></p></div></div>
<dl class="card facts">{{#facts}}<div><dt class="caption">{{label}}</dt><dd>{{value}}</dd></div>{{/facts}}</dl>
<div class="tiles">{{#tiles}}<div class="tile">{{#icon}}{{>icon}}{{/icon}}<strong>{{value}}</strong><p>{{label}}</p><p class="caption">{{detail}}</p></div>{{/tiles}}</div>
{{{blocksHtml}}}
</body>
</html>`;
