import path from 'node:path';

import { BUILD_DIRECTORY } from '../../scripts/paths';
import { exportPreview, servePreview } from '../../scripts/previewBundle';
import { API_URL, PREVIEW_PORT } from './environment';

const directory = path.join(BUILD_DIRECTORY, 'preview');

exportPreview(directory);
void servePreview({ directory, port: PREVIEW_PORT, apiUrl: API_URL });
