import { WHOLE_PICTURE, moveEdges, toCrop } from "../cropArea";
import { FITTED, MOST_ZOOM, moveView } from "../zoomView";

const move = (change) => moveView(FITTED, change, { width: 300, height: 200 }, 0.5);

test("a crop stays inside the picture and cannot be turned inside out", () => {
  const area = moveEdges(WHOLE_PICTURE, { left: -1, top: 0.25 });
  expect(toCrop(area)).toEqual({ x: 0, y: 0.25, width: 1, height: 0.75 });
  expect(toCrop(moveEdges(area, { bottom: -5 })).height).toBeCloseTo(0.1);
});

test("zooming keeps the middle of the frame in place, within its limits", () => {
  expect(move({ scale: 2 })).toEqual({ zoom: 2, x: -150, y: -100 });
  expect([move({ scale: 0.1 }).zoom, move({ scale: 99 }).zoom]).toEqual([1, MOST_ZOOM]);
});

test("a picture cannot be dragged out of its frame", () => {
  expect(move({ dx: 50, dy: -9999 })).toEqual({ zoom: 1, x: 0, y: -400 });
});
