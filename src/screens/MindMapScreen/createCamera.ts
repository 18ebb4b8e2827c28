import { clampValue } from '@cuemark/domain';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const MAX_SCALE = 3;
/** Until the user zooms, larger content is cropped rather than made unreadable. */
const MIN_INITIAL_SCALE = 0.7;
/** Shorter drags are taps. */
const MIN_PAN_DISTANCE = 8;

interface Size {
  width: number;
  height: number;
}

/** Centres content that is shorter than the viewport, and otherwise keeps the viewport covered. */
function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  const spareLength = viewportLength - contentLength;
  return spareLength > 0 ? spareLength / 2 : clampValue(offset, spareLength, 0);
}

/** Pans and zooms content whose transform origin is its top left corner, without rendering it again. */
export function createCamera() {
  const sizes = { viewport: { width: 0, height: 0 }, content: { width: 0, height: 0 } };
  const translation = new Animated.ValueXY();
  const animatedScale = new Animated.Value(1);
  let view = { x: 0, y: 0, scale: 1 };
  let hasZoomed = false;
  let hasDragged = false;

  function moveTo(x: number, y: number, scale: number): void {
    const { viewport, content } = sizes;
    view = {
      x: clampOffset(x, content.width * scale, viewport.width),
      y: clampOffset(y, content.height * scale, viewport.height),
      scale,
    };
    translation.setValue(view);
    animatedScale.setValue(scale);
  }

  const getFittingScale = ({ viewport, content } = sizes) =>
    Math.min(1, viewport.width / content.width, viewport.height / content.height) || 1;

  const getOverflowHeight = (scale: number) => sizes.content.height * scale - sizes.viewport.height;

  /** The point at `focalX`, `focalY` of the viewport stays where it is. */
  function zoomBy(
    factor: number,
    focalX = sizes.viewport.width / 2,
    focalY = sizes.viewport.height / 2,
  ): void {
    const scale = clampValue(view.scale * factor, getFittingScale(), MAX_SCALE);
    const ratio = scale / view.scale;
    hasZoomed = true;
    moveTo(focalX - (focalX - view.x) * ratio, focalY - (focalY - view.y) * ratio, scale);
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(MIN_PAN_DISTANCE)
    .onChange(({ changeX, changeY }) => {
      hasDragged = true;
      moveTo(view.x + changeX, view.y + changeY, view.scale);
    })
    // A browser sends its click after the gesture has ended.
    .onFinalize(() => setTimeout(() => (hasDragged = false)));
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, focalX, focalY));

  return {
    gesture: Gesture.Simultaneous(panGesture, pinchGesture),
    transform: [...translation.getTranslateTransform(), { scale: animatedScale }],
    isDragging: () => hasDragged,
    fitContent: () => zoomBy(0),
    zoomBy,
    setSize(name: keyof typeof sizes, size: Size): void {
      const previousOverflow = getOverflowHeight(view.scale);
      sizes[name] = size;
      if (hasZoomed) return moveTo(view.x, view.y, view.scale);
      const scale = Math.max(MIN_INITIAL_SCALE, getFittingScale());
      moveTo(view.x, view.y + (previousOverflow - getOverflowHeight(scale)) / 2, scale);
    },
  };
}
