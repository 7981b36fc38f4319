import { act, renderHook } from '@testing-library/react-native';

import { createDevice } from '../../../test/createDevice';
import { AppProviders } from '../../contexts/AppProviders';
import { Type } from '../../domain/typebox';
import { useForm } from './useForm';

function renderForm() {
  const device = createDevice();
  return renderHook(
    () =>
      useForm({
        schema: Type.Object({}),
        initialValues: { name: '', note: '' },
        onSubmit: jest.fn(),
      }),
    { wrapper: props => <AppProviders {...device} {...props} /> },
  ).result;
}

describe('useForm', () => {
  it('keeps both of two changes in one event', async () => {
    const form = renderForm();

    await act(async () => {
      form.current.setValues({ name: 'Bao Bus' });
      form.current.setValues({ note: 'Cash only' });
    });

    expect(form.current.values).toEqual({ name: 'Bao Bus', note: 'Cash only' });
  });
});
