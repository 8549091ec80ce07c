// What the user can perceive: the top sheet if one is open, else the screen.
import {screen, within} from '@testing-library/react-native';

/** Removes bidi isolates, and the comma after a weekday that ICU versions vary on. */
export function normalizeText(text) {
  return text
    .replace(/[\u2066-\u2069\u200e\u200f]/g, '')
    .replace(/\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun), /g, '$1 ')
    .replace(/\s+/g, ' ');
}

export function getActiveView() {
  const sheet = screen.queryAllByTestId('modal').at(-1);
  return sheet ? within(sheet) : screen;
}

function concatenateText(node) {
  return typeof node === 'string'
    ? node
    : node.children.map(concatenateText).join('');
}

function getText(element) {
  return normalizeText(concatenateText(element));
}

export function getLabel({props}) {
  return normalizeText(props['aria-label'] ?? props.accessibilityLabel ?? '');
}

/** A Text inside another is a span of the outer one's sentence. */
function getOutermostText(element) {
  let outermost = element;
  for (let node = element; node; node = node.parent) {
    outermost = node.type === 'Text' ? node : outermost;
  }
  return outermost;
}

export function listTexts() {
  const elements = getActiveView().queryAllByText(/./).map(getOutermostText);
  return [...new Set(elements)].map(getText);
}

/** Returns the page's texts as one string, to match a phrase or a sequence. */
export function getPageText() {
  return listTexts().join(' | ');
}

/** On iOS, a tab is a button that has a selected state. */
function getRole({props}) {
  const isTab = props.accessibilityState?.selected !== undefined;
  return isTab ? 'tab' : props.role;
}

export function listLabels(role = 'button') {
  return getActiveView()
    .queryAllByLabelText(/./)
    .filter(element => getRole(element) === role)
    .map(getLabel);
}

export function getTitle() {
  return getText(getActiveView().getAllByRole('heading')[0]);
}

/** Returns the toast's texts as one string, or null without a toast. */
export function getToastText() {
  const toast = screen.root.findAll(node => node.props.role === 'alert').at(-1);
  return toast
    ? within(toast).getAllByText(/./).map(getText).join(' | ')
    : null;
}

/** `label` is the whole label, or a regular expression. */
export function getControl(label, role = 'button') {
  const controls = getActiveView()
    .queryAllByLabelText(label, {normalizer: normalizeText})
    .filter(element => getRole(element) === role);
  if (controls.length !== 1) {
    throw new Error(
      `${controls.length} controls with role ${role} match label ${label}. ` +
        `Labels with that role: ${listLabels(role).join(' | ')}`,
    );
  }
  return controls[0];
}

export function getInput(label) {
  return getActiveView().getByLabelText(label);
}
