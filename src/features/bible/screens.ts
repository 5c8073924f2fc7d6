// One bundle, so that a browser that has opened the Bible needs no network to open a chapter.
export { BibleScreen } from './bible-screen';
export { ReaderScreen } from './reader-screen';
