import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const PAPER_COLOR = '#FFFFFF';
const PEN_WIDTH = 3;
const PIXEL_RATIO = 2;
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', touchAction: 'none' };

/** Repaints `canvas` with the part of `strokes` inside `bounds`. */
function paintStrokes(canvas, { strokes, bounds, penColor }) {
  canvas.width = bounds.width * PIXEL_RATIO;
  canvas.height = bounds.height * PIXEL_RATIO;
  const context = canvas.getContext('2d');
  context.fillStyle = PAPER_COLOR;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(-bounds.x, -bounds.y);
  Object.assign(context, {
    strokeStyle: penColor,
    lineWidth: PEN_WIDTH,
    lineCap: 'round',
    lineJoin: 'round',
  });
  for (const points of strokes) {
    context.beginPath();
    context.moveTo(points[0].x, points[0].y);
    points.forEach(({ x, y }) => context.lineTo(x, y));
    context.stroke();
  }
}

function getInkBounds(strokes) {
  const xValues = strokes.flat().map(({ x }) => x);
  const yValues = strokes.flat().map(({ y }) => y);
  const x = Math.min(...xValues) - PEN_WIDTH;
  const y = Math.min(...yValues) - PEN_WIDTH;
  const width = Math.max(...xValues) + PEN_WIDTH - x;
  const height = Math.max(...yValues) + PEN_WIDTH - y;
  return { x, y, width, height };
}

const getPoint = ({ nativeEvent }) => ({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });

/** A canvas in place of the phone's WebView. Its image is trimmed to the ink, as the phone's is. */
const SignaturePad = ({ ref, style, penColor = '#000000', onStrokeEnd }) => {
  const canvasRef = useRef(null);
  const strokesRef = useRef([]);

  const repaint = () => {
    const canvas = canvasRef.current;
    const bounds = { x: 0, y: 0, width: canvas.clientWidth, height: canvas.clientHeight };
    paintStrokes(canvas, { strokes: strokesRef.current, bounds, penColor });
  };

  useImperativeHandle(ref, () => ({
    clear() {
      strokesRef.current = [];
      repaint();
    },
    async readSignature() {
      const strokes = strokesRef.current;
      if (strokes.length === 0) return null;
      const canvas = document.createElement('canvas');
      paintStrokes(canvas, { strokes, bounds: getInkBounds(strokes), penColor });
      return { base64Png: canvas.toDataURL('image/png').split(',')[1], strokes };
    },
  }));

  const handlePointerDown = (event) => {
    event.currentTarget.setPointerCapture(event.pointerId);
    strokesRef.current.push([getPoint(event)]);
    repaint();
  };

  const handlePointerMove = (event) => {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    strokesRef.current.at(-1).push(getPoint(event));
    repaint();
  };

  return (
    <View style={[{ flex: 1, width: '100%', backgroundColor: PAPER_COLOR }, style]}>
      <canvas
        ref={canvasRef}
        data-testid="signature-canvas"
        style={CANVAS_STYLE}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onLostPointerCapture={() => onStrokeEnd?.()}
      />
    </View>
  );
};

export const signaturePad = { SignaturePad };
