import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerSheet } from './IosPickerSheet';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const createProps = (overrides = {}) => ({
  mode: 'date',
  value: '2027-06-12',
  title: 'Date',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  colorScheme: 'light',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
  ...overrides,
});

describe('AndroidPickerDialog', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => jest.clearAllMocks());

  test('opens on the local day and allows both limits', () => {
    render(
      <AndroidPickerDialog
        {...createProps({
          minimumDate: '2027-06-12',
          maximumDate: '2027-06-13',
        })}
      />,
    );

    expect(getDialog()).toMatchObject({
      value: new Date(2027, 5, 12, 12),
      minimumDate: new Date(2027, 5, 12),
      maximumDate: new Date(2027, 5, 13, 23, 59, 59),
    });
  });

  test('confirms a date picked at 00:30 as that local day', () => {
    const props = createProps();
    render(<AndroidPickerDialog {...props} />);

    getDialog().onValueChange({}, new Date(2027, 5, 13, 0, 30));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-06-13');
  });

  test('cancels when the dialog is dismissed', () => {
    const props = createProps();
    render(<AndroidPickerDialog {...props} />);

    getDialog().onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog on a render', () => {
    render(<AndroidPickerDialog {...createProps()} />);

    screen.rerender(<AndroidPickerDialog {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog when unmounted', () => {
    render(<AndroidPickerDialog {...createProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosPickerSheet', () => {
  test('confirms the initial value', () => {
    const props = createProps({ mode: 'time', value: '02:30' });
    render(<IosPickerSheet {...props} />);

    fireEvent.press(screen.getByRole('button', { name: /done/i }));

    expect(props.onConfirm).toHaveBeenCalledWith('02:30');
  });

  test('confirms the selected value', () => {
    const props = createProps({ mode: 'time', value: '11:00' });
    render(<IosPickerSheet {...props} />);

    fireEvent(
      screen.UNSAFE_getByType(NativePicker),
      'valueChange',
      {},
      new Date(2025, 0, 15, 14, 5),
    );
    fireEvent.press(screen.getByRole('button', { name: /done/i }));

    expect(props.onConfirm.mock.calls).toEqual([['14:05']]);
  });

  test('cancels', () => {
    const props = createProps();
    render(<IosPickerSheet {...props} />);

    fireEvent.press(screen.getByRole('button', { name: /cancel/i }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});
