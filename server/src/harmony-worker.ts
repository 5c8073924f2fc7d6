import { renderHarmony } from './features/harmonizer/render';
import { serveWorker } from './workers';

await serveWorker(renderHarmony);
