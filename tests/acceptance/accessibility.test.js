import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {
  buildFullHousehold,
  getLabel,
  launchApp,
  MARIA,
  openPerson,
  openTab,
  press,
} from '../support/appDriver';

const MIN_TARGET_SIZE = 44;

async function openFromSegment(segment, label) {
  await openPerson(MARIA, segment);
  await press(label);
}

const PAGES = [
  ['the Staff tab', () => openTab('Staff')],
  ['the Deadlines tab', () => openTab('Deadlines')],
  ['the Reference tab', () => openTab('Reference')],
  ['the Settings tab', () => openTab('Settings')],
  ...['Deadlines', 'Hours', 'Leave', 'Pay', 'Notes'].map(segment => [
    `the ${segment} segment`,
    () => openPerson(MARIA, segment),
  ]),
  ['the staff form', () => openFromSegment('Deadlines', 'Edit profile')],
  ['the deadline form', () => openFromSegment('Deadlines', 'Add deadline')],
  ['the hours form', () => openFromSegment('Hours', 'Add hours')],
  ['the leave form', () => openFromSegment('Leave', 'Add leave')],
  ['the note form', () => openFromSegment('Notes', 'Add note')],
  ['the Fill week sheet', () => openFromSegment('Hours', 'Fill week')],
  ['the export sheet', () => openFromSegment('Deadlines', 'Export records')],
];

/** Pressable gives its host view an `onClick` for assistive technology. */
function listControls() {
  return screen.root
    .findAll(
      ({type, props}) =>
        type === 'TextInput' ||
        (type === 'View' && props.onClick && props.accessible !== false),
    )
    .filter(element => !isHiddenFromAccessibility(element));
}

function describeControl(element) {
  const {height, minHeight} = StyleSheet.flatten(element.props.style);
  return {
    label: getLabel(element),
    hasRole: element.type === 'TextInput' || Boolean(element.props.role),
    isLargeEnough: (height ?? minHeight) >= MIN_TARGET_SIZE,
  };
}

function getLastFocusedProps() {
  const [element, eventName] =
    AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect(eventName).toBe('focus');
  return element.props;
}

test.each(PAGES)(
  'every control of %s has a role, a label and a 44-point height',
  async (pageName, openPage) => {
    await launchApp({household: buildFullHousehold(), plan: 'pro'});

    await openPage();

    const controls = listControls().map(describeControl);
    expect(controls.length).toBeGreaterThan(3);
    expect(
      controls.filter(
        ({label, hasRole, isLargeEnough}) =>
          !label || !hasRole || !isLargeEnough,
      ),
    ).toEqual([]);
  },
);

test('focus moves to a sheet’s title, and back to the control that opened it', async () => {
  await launchApp({household: {}});
  await openTab('Reference');

  await press('Edit Daily rest');
  expect(getLastFocusedProps()).toMatchObject({
    role: 'heading',
    children: 'Daily rest',
  });
  await press('Close');

  expect(getLastFocusedProps().accessibilityLabel).toBe('Edit Daily rest');
});

test('a toast is announced', async () => {
  await launchApp({household: buildFullHousehold()});

  await openFromSegment('Notes', 'Delete note, 5 Jan 2027');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Note deleted',
  );
});

test('a form error is announced', async () => {
  await launchApp({household: {}});

  await openFromSegment('Deadlines', 'Add deadline');
  await press('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Choose a date.',
  );
});
