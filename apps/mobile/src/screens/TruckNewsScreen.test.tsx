import { fireEvent, screen } from '@testing-library/react-native';

import { inMemoryApi } from '../../test/api/inMemoryApi';
import { serveNews } from '../../test/api/newsRoutes';
import { createOwnedTruck, serveOwnedTrucks } from '../../test/api/truckRoutes';
import { createNewsPost } from '../../test/factories';
import { pressControl } from '../../test/press';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';

async function renderPosts() {
  const truck = createOwnedTruck();
  serveOwnedTrucks(truck);
  serveNews();
  inMemoryApi.records.news = [
    createNewsPost({ truckId: truck.id, body: 'Old text' }),
  ];
  await renderApp(await createSignedInDevice());
  await openScreen('TruckNews', { truckId: truck.id });
}

describe('TruckNewsScreen', () => {
  it('lists a post after it is published', async () => {
    await renderPosts();
    await pressControl('Post news');
    fireEvent.changeText(screen.getByLabelText('Text'), 'Pumpkin week');

    await pressControl('Publish');

    expect(await screen.findByText('Pumpkin week')).toBeOnTheScreen();
  });

  it('refuses a post without text', async () => {
    await renderPosts();
    await pressControl('Post news');
    fireEvent.changeText(screen.getByLabelText('Text'), '  ');

    await pressControl('Publish');

    expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
  });

  it('replaces the text of an edited post', async () => {
    await renderPosts();
    await pressControl(/^Actions for the post/);
    await pressControl('Edit');
    fireEvent.changeText(
      await screen.findByDisplayValue('Old text'),
      'New text',
    );

    await pressControl('Save');

    expect(await screen.findByText('New text')).toBeOnTheScreen();
    expect(screen.queryByText('Old text')).toBeNull();
  });

  it('deletes a post', async () => {
    await renderPosts();
    await pressControl(/^Actions for the post/);

    await pressControl('Delete');

    expect(await screen.findByText('Nothing posted yet')).toBeOnTheScreen();
  });
});
