/** In points. On a screen of density 2 or more, the capture is never enlarged. */
export const CANVAS_WIDTH = 540;

export const CAPTURE_PIXELS_PER_POINT = 2;
