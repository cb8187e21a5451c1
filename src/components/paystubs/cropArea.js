// An area's edges are shares of the picture's width and height, from its top left.

export const WHOLE_PICTURE = { left: 0, top: 0, right: 1, bottom: 1 };

const SMALLEST_SIDE = 0.1;

const EDGE_LIMITS = {
  left: ({ right }) => [0, right - SMALLEST_SIDE],
  top: ({ bottom }) => [0, bottom - SMALLEST_SIDE],
  right: ({ left }) => [left + SMALLEST_SIDE, 1],
  bottom: ({ top }) => [top + SMALLEST_SIDE, 1],
};

/** Moves the edges named in `changes`, keeping the area inside the picture and the right way round. */
export function moveEdges(area, changes) {
  const moved = Object.entries(changes).map(([edge, change]) => {
    const [least, most] = EDGE_LIMITS[edge](area);
    return [edge, Math.min(most, Math.max(least, area[edge] + change))];
  });
  return { ...area, ...Object.fromEntries(moved) };
}

/** The area as the reader takes it. */
export const toCrop = ({ left, top, right, bottom }) => ({
  x: left,
  y: top,
  width: right - left,
  height: bottom - top,
});
