export { ClipScreen } from './clip-screen';
export { HarmonizerScreen } from './harmonizer-screen';
