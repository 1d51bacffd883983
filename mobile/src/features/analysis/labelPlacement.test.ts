import { chooseLabelSide } from './labelPlacement';

const POINT = { x: 50, y: 50 };

const createLine = (...heights) => heights.map((y, index) => ({ x: index * 50, y }));
const chooseSide = (point, lines) => chooseLabelSide(point, 24, { height: 100, lines });

test('a label goes above a flat line', () => {
  expect(chooseSide(POINT, [createLine(50, 50, 50)])).toBe('above');
});

test('a label goes below a steep valley', () => {
  expect(chooseSide(POINT, [createLine(90, 50, 90)])).toBe('below');
});

test('a label avoids another line', () => {
  expect(chooseSide(POINT, [createLine(50, 50, 50), createLine(60, 65, 70)])).toBe('below');
});

test('a line that ends before the label does not move it', () => {
  expect(chooseSide({ x: 100, y: 50 }, [createLine(65, 65)])).toBe('above');
});

test('a label goes below a point at the top of the plot', () => {
  expect(chooseSide({ x: 50, y: 100 }, [])).toBe('below');
});

test('a label stays in the plot even if a line crosses it', () => {
  expect(chooseSide({ x: 50, y: 5 }, [createLine(20, 20, 20)])).toBe('above');
});
