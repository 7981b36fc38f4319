import { screen } from '@testing-library/react-native';

import { renderApp } from './test/renderApp';

describe('App', () => {
  it.each(['Map', 'List', 'Events', 'News', 'Favourites'])(
    'has the %s tab',
    async name => {
      await renderApp();

      expect(screen.getAllByLabelText(name).at(-1)).toBeOnTheScreen();
    },
  );
});
