import {fireEvent, render, screen} from '@testing-library/react-native';
import {createFakeDependencies} from './fakeDependencies';

describe('the fake I18nManager', () => {
  test('starts in the direction of the system language', () => {
    const {i18nManager} = createFakeDependencies({systemLocale: 'ar-AE'});

    expect(i18nManager.isRTL).toBe(true);
  });

  test('applies a preference only at the next launch', () => {
    const {i18nManager} = createFakeDependencies();

    i18nManager.forceRTL(true);
    expect(i18nManager.isRTL).toBe(false);

    i18nManager.relaunch();
    expect(i18nManager.isRTL).toBe(true);
  });

  test('can lose a preference', () => {
    const {i18nManager} = createFakeDependencies();
    i18nManager.setLosingPreferences(true);

    i18nManager.forceRTL(true);
    i18nManager.relaunch();

    expect(i18nManager.isRTL).toBe(false);
  });
});

describe('the fake date picker', () => {
  const onDateChange = jest.fn();

  function renderPicker(props) {
    const {DatePicker} = createFakeDependencies();
    onDateChange.mockClear();
    render(
      <DatePicker
        testID="picker"
        date={new Date(2027, 0, 10, 12)}
        onDateChange={onDateChange}
        {...props}
      />,
    );
  }

  test('passes on an event fired at its root', () => {
    renderPicker();

    fireEvent(
      screen.getByTestId('picker'),
      'dateChange',
      new Date(2028, 1, 29),
    );

    expect(onDateChange).toHaveBeenCalledWith(new Date(2028, 1, 29));
  });

  test.each([
    ['date', '2028-02-29', new Date(2028, 1, 29, 12)],
    ['time', '06:30', new Date(2027, 0, 10, 6, 30)],
  ])('reads a typed %s', (mode, text, expectedDate) => {
    renderPicker({mode});

    fireEvent.changeText(screen.getByTestId('date-picker-input'), text);

    expect(onDateChange).toHaveBeenCalledWith(expectedDate);
  });

  test('clamps to maximumDate', () => {
    const maximumDate = new Date(2027, 5, 1, 12);
    renderPicker({maximumDate});

    fireEvent.changeText(screen.getByTestId('date-picker-input'), '2030-01-01');

    expect(onDateChange).toHaveBeenCalledWith(maximumDate);
  });
});
