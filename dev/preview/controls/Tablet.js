import {useEffect, useRef, useState} from 'react';

const FRAME_MARGIN = 56;

/** The app in a frame of the tablet's size, scaled down to fit the browser window. */
export function Tablet({frameRef, width, height, isInBackground}) {
  const stageRef = useRef(null);
  const [scale, setScale] = useState(1);

  useEffect(() => {
    const observer = new ResizeObserver(([{contentRect}]) =>
      setScale(
        Math.min(
          1,
          contentRect.width / (width + FRAME_MARGIN),
          contentRect.height / (height + FRAME_MARGIN),
        ),
      ),
    );
    observer.observe(stageRef.current);
    return () => observer.disconnect();
  }, [width, height]);

  return (
    <main className="stage" ref={stageRef}>
      <iframe
        ref={frameRef}
        className="tablet"
        title="Adduce"
        src="/app.html"
        inert={isInBackground}
        style={{width, height, scale}}
      />
    </main>
  );
}
