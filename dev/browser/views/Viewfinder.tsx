import type { Controls } from '@skin-diary/stand-ins';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { Picture } from '@/ports/images';
import type { ViewfinderProps } from '@/ports/views';
import { paint } from '../device/canvas';
import { bottle } from '../drawings/bottle';
import { portrait } from '../drawings/portrait';

const DRAWN_SIZE = { width: 900, height: 1200 };

function frameOf(video: HTMLVideoElement | null): Picture {
  if (!video?.videoWidth) throw new Error('The camera is not ready');
  const size = { width: video.videoWidth, height: video.videoHeight };
  return { ...size, uri: paint(size, (pen) => pen.drawImage(video, 0, 0), 0.95) };
}

/** Shows the webcam, or a drawing where the browser has none to give. */
export function createViewfinder(controls: Controls) {
  return function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
    const video = useRef<HTMLVideoElement>(null);
    const [drawn, setDrawn] = useState<Picture>();
    const fail = useEffectEvent(onError);

    useImperativeHandle(ref, () => ({ capture: async () => drawn ?? frameOf(video.current) }));

    useEffect(() => {
      if (controls.get().cameraFails) return fail();
      const opening = navigator.mediaDevices
        .getUserMedia({
          video: { facingMode: facing === 'front' ? 'user' : 'environment', height: 1080 },
        })
        .then(
          (stream) => {
            if (video.current) video.current.srcObject = stream;
            return stream;
          },
          () => {
            const isForLabel = facing === 'back' && video.current?.closest('[role="dialog"]');
            const uri = isForLabel
              ? bottle(DRAWN_SIZE)
              : portrait({ angle: 'front', score: 2, pose: 1 }, DRAWN_SIZE);
            setDrawn({ ...DRAWN_SIZE, uri });
          },
        );
      return () =>
        void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    }, [facing]);

    const className = `device-viewfinder ${facing}`;
    return drawn ? (
      <img key={facing} className={className} alt="" src={drawn.uri} onLoad={() => onReady()} />
    ) : (
      <video
        ref={video}
        className={className}
        aria-hidden
        autoPlay
        muted
        playsInline
        onPlaying={() => onReady()}
      />
    );
  };
}
