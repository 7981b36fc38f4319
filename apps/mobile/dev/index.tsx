import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createPreviewDependencies } from './createPreviewDependencies';
import { loadInterFont } from './loadInterFont';

// An exported bundle reads the address from its page, so one bundle serves any API.
const apiBaseUrl =
  document.getElementById('root')?.dataset.apiUrl ??
  process.env.EXPO_PUBLIC_PREVIEW_API_URL;

if (!apiBaseUrl) {
  throw new Error(
    'EXPO_PUBLIC_PREVIEW_API_URL is not set; start the preview with `npm run dev`.',
  );
}

const dependencies = createPreviewDependencies(apiBaseUrl);

loadInterFont();
registerRootComponent(() => <App dependencies={dependencies} />);
