export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function getMeanVector(vectors: readonly Vector[]): Vector {
  const mean = { x: 0, y: 0, z: 0 };
  for (const { x, y, z } of vectors) {
    mean.x += x / vectors.length;
    mean.y += y / vectors.length;
    mean.z += z / vectors.length;
  }
  return mean;
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getSquaredDistance(first: Vector, second: Vector): number {
  return (first.x - second.x) ** 2 + (first.y - second.y) ** 2 + (first.z - second.z) ** 2;
}

/** 0 when either vector has no direction. */
export function getAngleDeg(first: Vector, second: Vector): number {
  const lengthProduct = Math.sqrt(getDotProduct(first, first) * getDotProduct(second, second));
  if (lengthProduct === 0) return 0;
  const cosine = Math.max(-1, Math.min(1, getDotProduct(first, second) / lengthProduct));
  return (Math.acos(cosine) * 180) / Math.PI;
}
