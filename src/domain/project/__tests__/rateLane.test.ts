import { buildProject, buildRatePoints, unwrap } from '../../../../test/compose/projects';
import {
  addRatePoint,
  getMultiplier,
  moveRatePoint,
  parseMultiplier,
  setRatePointBeat,
} from '../rateLane';

const ratePoints = buildRatePoints([4, 2], [8, 4], [12, 0.5]);
const project = buildProject([], { ratePoints });

it.each([
  ['1 before the first point', 3.9, 1],
  ['linear between points', 5, 2.5],
  ['held after the last point', 100, 0.5],
])('has a multiplier that is %s', (_description, beat, multiplier) => {
  expect(getMultiplier(ratePoints, beat)).toBe(multiplier);
});

it('adds a point in beat order', () => {
  const edited = unwrap(addRatePoint(project, { id: 'new', beat: 6, multiplier: 1 }));
  expect(edited.ratePoints.map((point) => point.beat)).toEqual([4, 6, 8, 12]);
});

it('refuses a second point on a beat', () => {
  expect(addRatePoint(project, { id: 'new', beat: 8, multiplier: 1 }).message).toMatch(/already/);
});

it('refuses point 2,001', () => {
  const points = buildRatePoints(...Array.from({ length: 2000 }, (_, beat) => [beat, 1]));
  const result = addRatePoint(
    { ...project, ratePoints: points },
    { id: 'new', beat: 0.5, multiplier: 1 },
  );
  expect(result.message).toMatch(/2,000 points/);
});

it('stops a dragged point short of its neighbour', () => {
  const { beat } = moveRatePoint(project, 'point-8', { beat: 20, multiplier: 4 }).ratePoints[1];
  expect(beat).toBe(12 - 1 / 64);
});

it.each([
  [0, 0.1],
  [20, 8],
])('limits a dragged multiplier of %d to %d', (requested, expected) => {
  expect(
    moveRatePoint(project, 'point-8', { beat: 8, multiplier: requested }).ratePoints[1].multiplier,
  ).toBe(expected);
});

it('lets a typed position pass a neighbour', () => {
  const edited = unwrap(setRatePointBeat(project, ratePoints[0], 10));
  expect(edited.ratePoints.map((point) => point.id)).toEqual(['point-8', 'point-4', 'point-12']);
});

it.each(['1.5', '1,5', '×1.5', 'x1.5', '1.5x', ' 1.5 X '])('reads the multiplier %j', (text) => {
  expect(unwrap(parseMultiplier(text))).toBe(1.5);
});

it('names the range for a multiplier outside it', () => {
  expect(parseMultiplier('9').message).toBe('Enter a number from 0.1 to 8.');
});
