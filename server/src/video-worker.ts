import { remuxVideo } from './features/media/remux';
import { serveWorker } from './workers';

await serveWorker(remuxVideo);
