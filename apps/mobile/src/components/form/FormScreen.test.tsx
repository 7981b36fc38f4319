import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createDeviceInGraz, setOffline } from '../../../test/createDevice';
import { AppProviders } from '../../contexts/AppProviders';
import { Type } from '../../domain/typebox';
import { NetworkError, RequestError } from '../../services/api/errors';
import { startServices } from '../../services/startServices';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';
import { useForm } from './useForm';

const Stack = createNativeStackNavigator();
const schema = Type.Object({ name: Type.String({ minLength: 2 }) });

function NameForm({ navigation, onSubmit }) {
  const form = useForm({
    schema,
    initialValues: { name: '' },
    serverFieldNames: { title: 'name' },
    onSubmit,
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen form={form}>
      <TextField {...form.bindField('name')} label="Name" />
    </FormScreen>
  );
}

async function renderForm(onSubmit = jest.fn()) {
  const device = createDeviceInGraz();
  const navigationRef = createNavigationContainerRef();
  render(
    <AppProviders {...device}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}
      >
        <Stack.Navigator>
          <Stack.Screen name="Home">{() => <Text>Home</Text>}</Stack.Screen>
          <Stack.Screen name="Form">
            {props => <NameForm {...props} onSubmit={onSubmit} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await screen.findByLabelText('Name');
  return {
    device,
    navigationRef,
    showDialog: device.dependencies.dialogs.showDialog,
  };
}

async function typeName(name) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Name'), name),
  );
}

async function submitName(name) {
  await typeName(name);
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Save' })),
  );
}

function refuseField(field, code) {
  return jest.fn().mockRejectedValue(
    new RequestError(400, {
      code: 'invalid_input',
      message: '',
      fields: [{ field, code, message: '' }],
    }),
  );
}

describe('FormScreen', () => {
  it('blocks a value of only spaces', async () => {
    const onSubmit = jest.fn();
    await renderForm(onSubmit);

    await submitName('   ');

    expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('submits values without stray spaces', async () => {
    const onSubmit = jest.fn();
    await renderForm(onSubmit);

    await submitName(' Bao  Bus ');

    expect(onSubmit).toHaveBeenCalledWith({ name: 'Bao Bus' });
  });

  it('leaves without a prompt after saving', async () => {
    const { navigationRef, showDialog } = await renderForm();

    await submitName('Bao Bus');

    expect(navigationRef.getCurrentRoute().name).toBe('Home');
    expect(showDialog).not.toHaveBeenCalled();
  });

  it('stays open when onSubmit saves nothing', async () => {
    const { navigationRef } = await renderForm(
      jest.fn().mockResolvedValue(false),
    );

    await submitName('Bao Bus');

    expect(navigationRef.getCurrentRoute().name).toBe('Form');
  });

  it('shows a refusal at the field that the server name maps to', async () => {
    await renderForm(refuseField('title', 'max_length'));

    await submitName('Bao Bus');

    expect(screen.getByLabelText('Name')).toHaveProp(
      'accessibilityHint',
      'This is too long',
    );
  });

  it('clears a refusal when its field changes', async () => {
    await renderForm(refuseField('name', 'max_length'));
    await submitName('Bao Bus');

    await typeName('Bao');

    expect(screen.queryByText('This is too long')).toBeNull();
  });

  it('explains a refusal of a field that the form lacks', async () => {
    await renderForm(refuseField('slug', 'invalid'));

    await submitName('Bao Bus');

    expect(
      screen.getByText(/Some of what you entered isn’t valid/),
    ).toBeOnTheScreen();
  });

  it('keeps the input after a network failure', async () => {
    await renderForm(jest.fn().mockRejectedValue(new NetworkError()));

    await submitName('Bao Bus');

    expect(screen.getByText(/We can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bao Bus');
  });

  it('disables Save with the reason while offline', async () => {
    const { device } = await renderForm();
    setOffline(device, true);

    const stopServices = await act(async () =>
      startServices(device.services, device.dependencies),
    );
    stopServices();

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it.each([
    ['confirm', 'Home'],
    [null, 'Form'],
  ])(
    'follows the answer %s to the discard prompt',
    async (answer, expectedRoute) => {
      const { navigationRef, showDialog } = await renderForm();
      showDialog.mockResolvedValue(answer);
      await typeName('Bao Bus');

      await act(async () => navigationRef.goBack());

      expect(showDialog).toHaveBeenCalledTimes(1);
      expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
    },
  );
});
