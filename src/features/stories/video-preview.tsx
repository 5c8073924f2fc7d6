import { useVideoPlayer, VideoView } from 'expo-video';

export const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** A video that fills its parent and waits, with the system's controls. */
export function VideoPreview({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri);
  return (
    <VideoView
      player={player}
      playsInline
      contentFit="contain"
      surfaceType="textureView"
      style={FILL}
    />
  );
}
