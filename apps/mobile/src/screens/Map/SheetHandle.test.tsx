import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../i18n';
import { SheetHandle } from './SheetHandle';

const mockSheet = { expand: jest.fn(), collapse: jest.fn() };

jest.mock('@gorhom/bottom-sheet', () => ({ useBottomSheet: () => mockSheet }));

test.each([
  ['increment', 'expand'],
  ['decrement', 'collapse'],
])('the accessibility action %s calls %s', (actionName, methodName) => {
  render(
    <I18nextProvider i18n={createI18n(['en'])}>
      <SheetHandle />
    </I18nextProvider>,
  );

  fireEvent(
    screen.getByRole('adjustable', { name: 'Height of the list' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName },
    },
  );

  expect(mockSheet[methodName]).toHaveBeenCalledTimes(1);
});
