import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { inMemoryApi } from '../../test/api/inMemoryApi';
import { serveNews } from '../../test/api/newsRoutes';
import {
  createDeviceInGraz,
  publishTruck,
  setOffline,
} from '../../test/createDevice';
import { createNewsPost } from '../../test/factories';
import { openScreen, renderApp } from '../../test/renderApp';

function publishPost(truckName, overrides) {
  const { truck } = publishTruck({ name: truckName });
  const post = createNewsPost({ truckId: truck.id, ...overrides });
  inMemoryApi.records.news.push(post);
  return { ...post, truck };
}

async function renderNews(device?) {
  await renderApp(device);
  await openScreen('Tabs', { screen: 'News' });
}

beforeEach(serveNews);

describe('NewsScreen', () => {
  it('shows only the posts of followed trucks under Favourites', async () => {
    const { truck } = publishPost('Bao Bus', { body: 'New buns' });
    publishPost('Bohnenbus', { body: 'New beans' });
    const device = createDeviceInGraz();
    device.services.favourites.toggleFavourite(truck.id);
    await renderNews(device);

    fireEvent.press(screen.getByRole('radio', { name: 'Favourites' }));

    expect(await screen.findByText('New buns')).toBeOnTheScreen();
    expect(screen.queryByText('New beans')).toBeNull();
  });

  it('shows the cached posts offline', async () => {
    publishPost('Bao Bus', { body: 'New buns' });
    const device = await renderApp();
    act(() => setOffline(device, true));

    await openScreen('Tabs', { screen: 'News' });

    expect(await screen.findByText('New buns')).toBeOnTheScreen();
  });

  it('removes the posts of a truck that the user hides', async () => {
    publishPost('Bao Bus', { body: 'New buns' });
    await renderNews();
    fireEvent.press(
      await screen.findByRole('button', { name: /^Actions for the post/ }),
    );

    fireEvent.press(
      screen.getByRole('button', { name: 'Hide on this device' }),
    );

    await waitFor(() => expect(screen.queryByText('New buns')).toBeNull());
  });

  it('fetches the next page when a whole page is hidden', async () => {
    const hiddenPost = publishPost('Bao Bus', { body: 'New buns' });
    const olderPost = publishPost('Bohnenbus', { body: 'Old beans' });
    inMemoryApi.records.news = [];
    inMemoryApi.on('get', '/news', ({ query }) =>
      query.cursor
        ? { results: [olderPost], nextCursor: null }
        : { results: [hiddenPost], nextCursor: 'next' },
    );
    const device = createDeviceInGraz();
    device.services.settings.hideTruck(hiddenPost.truck);

    await renderNews(device);

    expect(await screen.findByText('Old beans')).toBeOnTheScreen();
  });

  it('opens a photo in the viewer', async () => {
    publishPost('Bao Bus', { imageUrl: 'http://api.test/buns.webp' });
    await renderNews();

    fireEvent.press(await screen.findByRole('button', { name: 'Open photo' }));

    expect(await screen.findByLabelText('Photo')).toHaveProp('source', [
      { uri: 'http://api.test/buns.webp' },
    ]);
  });

  it('loads a failed photo again on Retry', async () => {
    publishPost('Bao Bus', { imageUrl: 'http://api.test/buns.webp' });
    await renderNews();
    fireEvent.press(await screen.findByRole('button', { name: 'Open photo' }));
    fireEvent(await screen.findByLabelText('Photo'), 'error', {
      nativeEvent: { error: 'timeout' },
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
  });

  it('offers a retry when nothing is cached and the feed fails', async () => {
    await renderApp();
    inMemoryApi.fault = 'serverError';

    await openScreen('Tabs', { screen: 'News' });

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });
});
