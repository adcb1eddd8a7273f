import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';
import DatePicker from '~native/DatePicker';

const Stack = createNativeStackNavigator();

const renderInScreen = element =>
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Form">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

/** Opens the picker, selects `instant` or dismisses it if that is null, and resolves to the picker's initial instant. */
const selectInstant = Platform.select({
  async android(instant) {
    const {open} = NativeModules.RNCDatePicker;
    open.mockResolvedValueOnce({
      action: instant ? 'dateSetAction' : 'dismissedAction',
      timestamp: instant,
    });
    await act(async () => fireEvent.press(screen.getByLabelText('Date')));
    return open.mock.lastCall[0].value;
  },
  async ios(instant) {
    fireEvent.press(screen.getByLabelText('Date'));
    const [picker] = screen.UNSAFE_getAllByProps({displayIOS: 'inline'});
    const initialInstant = picker.props.date;
    fireEvent(picker, 'change', {
      nativeEvent: {timestamp: instant ?? initialInstant},
    });
    fireEvent.press(
      screen.getByRole('button', {name: instant ? 'Choose' : 'Close'}),
    );
    return initialInstant;
  },
});

test('dates keep their day on a device west of UTC', async () => {
  const onChange = jest.fn();
  renderInScreen(
    <DatePicker label="Date" value="2026-11-16" onChange={onChange} />,
  );

  const initialInstant = await selectInstant(
    Date.parse('2026-11-20T23:30-04:00'),
  );

  expect(initialInstant).toBe(Date.parse('2026-11-16T12:00-04:00'));
  expect(onChange.mock.calls).toEqual([['2026-11-20']]);
});

test('an empty field opens within its bounds, and dismissing the picker changes nothing', async () => {
  const onChange = jest.fn();
  renderInScreen(
    <DatePicker
      label="Date"
      value={null}
      maxDate="2020-01-31"
      onChange={onChange}
    />,
  );

  expect(await selectInstant(null)).toBe(Date.parse('2020-01-31T12:00-04:00'));
  expect(onChange).not.toHaveBeenCalled();
});
