import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../test/api/ApiRefusal';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import { createOwnedTruck, serveOwnedTrucks } from '../../test/api/truckRoutes';
import { setOffline } from '../../test/createDevice';
import { pressControl } from '../../test/press';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';

const LOGO_URL = 'http://api.test/media/images/logo.webp';

async function renderFilledForm(profile?) {
  serveOwnedTrucks();
  const device = await renderApp(await createSignedInDevice(profile));
  await openScreen('EditTruck', {});
  fireEvent.changeText(screen.getByLabelText('Name'), ' Bao Bus ');
  await pressControl('Asian', 'checkbox');
  return device;
}

async function pickLogo({ dependencies }, sizeBytes = 1000) {
  dependencies.imagePicker.pickImage.mockResolvedValue({
    uri: 'file:///logo.jpg',
    sizeBytes,
    appendTo: jest.fn(),
  });
  await pressControl('Choose photo: Logo');
}

const listCreations = () => inMemoryApi.listRequests('post', '/trucks');

describe('EditTruckScreen', () => {
  it('creates a published truck from a name and a category', async () => {
    await renderFilledForm();

    await pressControl('Create truck');

    await screen.findByText('Bao Bus saved');
    expect(listCreations()).toMatchObject([
      { body: { name: 'Bao Bus', categories: ['asian'], status: 'published' } },
    ]);
  });

  it('sends the same id when a failed creation is submitted again', async () => {
    await renderFilledForm();
    inMemoryApi.on('post', '/trucks', () => {
      throw new ApiRefusal(429, { code: 'throttled' });
    });
    await pressControl('Create truck');
    await screen.findByText(/^Too many attempts/);
    serveOwnedTrucks();

    await pressControl('Create truck');

    await screen.findByText('Bao Bus saved');
    const [first, second] = listCreations();
    expect(second.body.id).toBe(first.body.id);
  });

  it('publishes nothing when the terms are declined', async () => {
    const { dependencies } = await renderFilledForm({ termsAcceptedAt: null });
    dependencies.dialogs.showDialog.mockResolvedValue(null);

    await pressControl('Create truck');

    await waitFor(() =>
      expect(dependencies.dialogs.showDialog).toHaveBeenCalled(),
    );
    expect(listCreations()).toEqual([]);
  });

  it('keeps what was typed and blocks saving offline', async () => {
    const device = await renderFilledForm();

    act(() => setOffline(device, true));

    expect(screen.getByRole('button', { name: 'Create truck' })).toBeDisabled();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Bao Bus ');
  });

  it('saves the URL of an uploaded logo', async () => {
    inMemoryApi.on('post', '/images', () => ({ url: LOGO_URL }));
    await pickLogo(await renderFilledForm());
    await screen.findByRole('button', { name: 'Change: Logo' });

    await pressControl('Create truck');

    await screen.findByText('Bao Bus saved');
    expect(listCreations()).toMatchObject([{ body: { logoUrl: LOGO_URL } }]);
  });

  it('blocks saving during an upload', async () => {
    inMemoryApi.on('post', '/images', () => new Promise(() => {}));

    await pickLogo(await renderFilledForm());

    await screen.findByRole('progressbar', { name: 'Uploading' });
    expect(screen.getByRole('button', { name: 'Create truck' })).toBeDisabled();
  });

  it('explains why the server refused an image', async () => {
    inMemoryApi.on('post', '/images', () => {
      throw new ApiRefusal(400, { code: 'image_damaged' });
    });

    await pickLogo(await renderFilledForm());

    expect(await screen.findByText(/^This photo is damaged/)).toBeOnTheScreen();
  });

  it('says that the photo was not uploaded after a server error', async () => {
    inMemoryApi.on('post', '/images', () => {
      throw new ApiRefusal(500, { code: 'server_error' });
    });

    await pickLogo(await renderFilledForm());

    expect(
      await screen.findByText(/^The photo wasn’t uploaded/),
    ).toBeOnTheScreen();
  });

  it('refuses an image over 10 MB without uploading it', async () => {
    await pickLogo(await renderFilledForm(), 10 * 1024 * 1024 + 1);

    expect(
      await screen.findByText('Choose a photo of at most 10 MB.'),
    ).toBeOnTheScreen();
    expect(inMemoryApi.listRequests('post', '/images')).toEqual([]);
  });

  it('returns to the dashboard without a deleted truck', async () => {
    serveOwnedTrucks(createOwnedTruck());
    await renderApp(await createSignedInDevice());
    await openScreen('OperatorDashboard');
    await pressControl('Edit truck');

    await pressControl('Delete truck');

    expect(
      await screen.findByRole('button', { name: 'Add your truck' }),
    ).toBeOnTheScreen();
  });
});
