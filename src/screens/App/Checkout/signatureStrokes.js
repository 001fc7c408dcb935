const MIN_STROKE_LENGTH = 40;

function measureStroke(points) {
  return points
    .slice(1)
    .reduce(
      (length, { x, y }, index) => length + Math.hypot(x - points[index].x, y - points[index].y),
      0,
    );
}

/**
 * Returns whether the pad holds more than dots and accidental touches.
 * @param {{ x: number, y: number }[][]} strokes in points
 */
export function isSignatureDrawn(strokes) {
  return strokes.reduce((length, points) => length + measureStroke(points), 0) >= MIN_STROKE_LENGTH;
}
