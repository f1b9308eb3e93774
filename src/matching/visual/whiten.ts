import type { Gradient } from './gradient';
import type { Region } from './regions';

/** Weighted points as parallel arrays. */
export interface PointSet {
  xs: Float64Array;
  ys: Float64Array;
  weights: Float64Array;
}

/** The symmetric matrix [[xx, xy], [xy, yy]]. */
type SymmetricMatrix = { xx: number; xy: number; yy: number };

/** At 0 every ellipse would become a circle; at 1 a tilted label would stay foreshortened. */
const COVARIANCE_SHRINKAGE = 0.3;

/** Returns the pixels of `region`, weighted by their edge strength. */
export function collectPoints({ width, magnitudes }: Gradient, region: Region): PointSet {
  const xs = new Float64Array(region.pixelCount);
  const ys = new Float64Array(region.pixelCount);
  const weights = new Float64Array(region.pixelCount);
  let pointIndex = 0;
  for (const { pixelIndices } of region.components) {
    for (let index = 0, count = pixelIndices.length; index < count; index++, pointIndex++) {
      const pixelIndex = pixelIndices[index];
      const x = pixelIndex % width;
      xs[pointIndex] = x;
      ys[pointIndex] = (pixelIndex - x) / width;
      weights[pointIndex] = magnitudes[pixelIndex];
    }
  }
  return { xs, ys, weights };
}

/**
 * Centres `points` on the origin and stretches them to a standard deviation of about 1 in every
 * direction ("whitening"). This undoes the label's position, its size and most of the camera's tilt.
 */
export function whitenPoints(points: PointSet): PointSet {
  const { meanX, meanY, covariance } = computeMoments(points);
  const { xx, xy, yy } = computeInverseSquareRoot(shrinkCovariance(covariance));
  const pointCount = points.weights.length;
  const xs = new Float64Array(pointCount);
  const ys = new Float64Array(pointCount);
  for (let index = 0; index < pointCount; index++) {
    const x = points.xs[index] - meanX;
    const y = points.ys[index] - meanY;
    xs[index] = xx * x + xy * y;
    ys[index] = xy * x + yy * y;
  }
  return { xs, ys, weights: points.weights };
}

function computeMoments({ xs, ys, weights }: PointSet) {
  let [weightSum, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (let index = 0, count = weights.length; index < count; index++) {
    const x = xs[index];
    const y = ys[index];
    const weight = weights[index];
    weightSum += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
    sumYY += weight * y * y;
  }
  const meanX = sumX / weightSum;
  const meanY = sumY / weightSum;
  const covariance: SymmetricMatrix = {
    xx: sumXX / weightSum - meanX * meanX,
    xy: sumXY / weightSum - meanX * meanY,
    yy: sumYY / weightSum - meanY * meanY,
  };
  return { meanX, meanY, covariance };
}

/** Blends a covariance with that of a circle of the same size. */
function shrinkCovariance({ xx, xy, yy }: SymmetricMatrix): SymmetricMatrix {
  const circleVariance = (COVARIANCE_SHRINKAGE * (xx + yy)) / 2;
  const scale = 1 - COVARIANCE_SHRINKAGE;
  return { xx: scale * xx + circleVariance, xy: scale * xy, yy: scale * yy + circleVariance };
}

/** The closed form of M^(-1/2) for a positive-definite 2 × 2 matrix M. */
function computeInverseSquareRoot({ xx, xy, yy }: SymmetricMatrix): SymmetricMatrix {
  const rootDeterminant = Math.sqrt(xx * yy - xy * xy);
  const divisor = rootDeterminant * Math.sqrt(xx + yy + 2 * rootDeterminant);
  return {
    xx: (yy + rootDeterminant) / divisor,
    xy: -xy / divisor,
    yy: (xx + rootDeterminant) / divisor,
  };
}
