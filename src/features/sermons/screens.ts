// One bundle, so that a browser that has opened an outline needs no network to preach from it.
export { OutlineScreen } from './outline-screen';
export { PreachScreen } from './preach-screen';
export { SermonsScreen } from './sermons-screen';
