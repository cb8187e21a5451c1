// A view is `{ zoom, x, y }`: the picture's width in frame widths, and its top left in the frame.

export const FITTED = { zoom: 1, x: 0, y: 0 };
export const MOST_ZOOM = 6;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

/** Zooms by `scale` about the frame's middle and pans, keeping the picture over the frame. */
export function moveView(view, { scale = 1, dx = 0, dy = 0 }, frame, aspect) {
  const zoom = clamp(view.zoom * scale, 1, MOST_ZOOM);
  const place = (offset, change, room, length) =>
    clamp(room / 2 + ((offset - room / 2) * zoom) / view.zoom + change, Math.min(0, room - length), 0);
  const width = frame.width * zoom;
  return {
    zoom,
    x: place(view.x, dx, frame.width, width),
    y: place(view.y, dy, frame.height, width / aspect),
  };
}
