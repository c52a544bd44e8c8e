// These functions run on the UI thread during a gesture. d3's path generators are not worklets, so they cannot.

import { getX, getY } from './scales';

const BAR_WIDTH_RATIO = 0.64;
const WICK_WIDTH = 1;
const MIN_BAR_HEIGHT = 2;
const EMPTY_PATH = 'M0 0';

function roundCoordinate(coordinate) {
  'worklet';
  return Math.round(coordinate * 100) / 100;
}

/** Returns the indexes of the visible values and their two neighbors, split at each gap. */
function listRuns(values, xScale) {
  'worklet';
  const runs = [[]];
  const lastIndex = Math.min(xScale.lastIndex + 1, values.length - 1);
  for (let index = Math.max(xScale.firstIndex - 1, 0); index <= lastIndex; index++) {
    if (values[index] === null) {
      runs.push([]);
    } else {
      runs[runs.length - 1].push(index);
    }
  }
  return runs.filter(run => run.length > 0);
}

function listPoints(run, values, xScale, yScale) {
  'worklet';
  // A value between two gaps is widened to a dash, because a single point would be invisible.
  const offsets = run.length === 1 ? [-BAR_WIDTH_RATIO / 2, BAR_WIDTH_RATIO / 2] : [0];
  return run.flatMap(index => {
    const y = values ? getY(yScale, values[index]) : yScale.height;
    return offsets.map(offset => `${roundCoordinate(getX(xScale, index + offset))} ${roundCoordinate(y)}`);
  });
}

function buildBar(layer, index, xScale, yScale) {
  'worklet';
  const barWidth = xScale.slotWidth * BAR_WIDTH_RATIO;
  const width = roundCoordinate(layer.shape === 'wicks' ? Math.min(WICK_WIDTH, barWidth) : barWidth);
  const y = getY(yScale, layer.values[index]);
  const baseY = getY(yScale, layer.baseValues[index]);
  const height = Math.max(Math.abs(y - baseY), MIN_BAR_HEIGHT);
  const left = roundCoordinate(getX(xScale, index) - width / 2);
  const top = roundCoordinate((y + baseY - height) / 2);
  return `M${left} ${top}h${width}v${roundCoordinate(height)}h${-width}Z`;
}

/** Returns the SVG path of the visible part of `layer`. */
export function buildLayerPath(layer, xScale, yScale) {
  'worklet';
  const subpaths = listRuns(layer.values, xScale).map(run => {
    if (layer.shape === 'bars' || layer.shape === 'wicks') {
      return run.map(index => buildBar(layer, index, xScale, yScale)).join('');
    }
    const line = `M${listPoints(run, layer.values, xScale, yScale).join('L')}`;
    if (layer.shape === 'line') return line;
    return `${line}L${listPoints(run, layer.baseValues, xScale, yScale).reverse().join('L')}Z`;
  });
  return subpaths.join('') || EMPTY_PATH;
}
