// What the user can do. Each action resolves when the app has settled.
import {fireEvent} from '@testing-library/react-native';
import {runAndSettle} from './appLifecycle';
import {getActiveView, getControl, getInput} from './appQueries';

let tapCount = 0;

export async function press(label, role) {
  const control = getControl(label, role);
  expect(control).toBeEnabled();
  tapCount += 1;
  await runAndSettle(() => fireEvent.press(control));
}

/** The second tap arrives before the app has rendered the first. */
export function pressTwice(label) {
  const control = getControl(label);
  return runAndSettle(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** Resolves to the number of taps that `performActions` made. */
export async function countTaps(performActions) {
  const initialCount = tapCount;
  await performActions();
  return tapCount - initialCount;
}

export function chooseOption(label) {
  return press(label, 'radio');
}

/** Opens a bottom tab, or a segment of the open person. */
export function openTab(label) {
  return press(label, 'tab');
}

export function typeText(label, text) {
  const input = getInput(label);
  return runAndSettle(() => fireEvent.changeText(input, text));
}

function pressField(label) {
  return press(new RegExp(`^${label}: `));
}

/** `value` is a date like '2027-01-10' or a time like '08:00'. */
export async function pickDateTime(label, value) {
  await pressField(label);
  fireEvent.changeText(getActiveView().getByTestId('date-picker-input'), value);
  await press('Done');
}

export async function pickFromWheel(label, value) {
  await pressField(label);
  fireEvent(getActiveView().getByTestId('option-picker'), 'valueChange', value);
  await press('Done');
}

/** `times` is like '08:00-17:00'. */
export async function pickShiftTimes(times) {
  const [start, end] = times.split('-');
  await pickDateTime('Start', start);
  await pickDateTime('End', end);
}

/** Opens a person from the Staff tab, on `segment` when given. */
export async function openPerson({name}, segment) {
  await press(new RegExp(`^${name}, `));
  if (segment) {
    await openTab(segment);
  }
}

export async function deletePerson(staff) {
  await openPerson(staff);
  await press('Edit profile');
  await press('Delete this person');
  await press('Delete');
}
