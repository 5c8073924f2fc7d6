import { act, render } from '@testing-library/react-native';
import { useVideoPlayer as videoPlayer } from 'expo-video';

import { Providers } from '@/features/shell/providers';
import { StoryMedia } from '@/features/stories/story-media';
import { setUpTranslations } from '@/lib/i18n/setup';

jest.mock('@/features/media/use-media-link', () => ({ useMediaLink: () => ({ data: 'a.mp4' }) }));

beforeAll(async () => {
  await setUpTranslations();
  jest.useFakeTimers();
});

function report(name: string, event: object, thenWaitMs: number) {
  act(() => void videoPlayer().events.emit(name, event));
  act(() => jest.advanceTimersByTime(thenWaitMs));
}

test('a call pauses a story’s video, and buffering does not', () => {
  const onInterrupted = jest.fn();
  render(<StoryMedia story={{ mediaKind: 'video' }} playing onInterrupted={onInterrupted} />, {
    wrapper: Providers,
  });
  report('statusChange', { status: 'loading' }, 5000);
  report('statusChange', { status: 'readyToPlay' }, 100);
  report('playingChange', { isPlaying: true }, 5000);
  expect(onInterrupted).not.toHaveBeenCalled();

  report('playingChange', { isPlaying: false }, 5000);
  expect(onInterrupted).toHaveBeenCalledTimes(1);
});
