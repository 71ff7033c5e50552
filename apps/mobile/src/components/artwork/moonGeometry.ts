import { SYNODIC_MONTH_DAYS } from '@moonline/domain';

/** The radius of every moon and planet, in SVG units around the origin. */
export const DISC_RADIUS = 50;

export function isWaxing(age: number): boolean {
  return age < SYNODIC_MONTH_DAYS / 2;
}

/** Returns the angle between the sun and the moon: 0 at new moon and π at full moon. */
export function getElongation(age: number): number {
  return Math.acos(Math.cos((2 * Math.PI * age) / SYNODIC_MONTH_DAYS));
}

/**
 * Returns the area between one limb of a waxing moon and its terminator, which is half an ellipse.
 * A waning moon is the mirror image.
 */
export function createHemispherePath(
  side: 'lit' | 'dark',
  elongation: number,
  radius: number,
): string {
  const terminatorX = radius * Math.cos(Math.min(Math.max(elongation, 0), Math.PI));
  const limb = `A${radius} ${radius} 0 0 ${side === 'lit' ? 1 : 0} 0 ${radius}`;
  const terminator = `A${Math.abs(terminatorX).toFixed(2)} ${radius} 0 0 ${terminatorX > 0 ? 0 : 1} 0 ${-radius}`;
  return `M0 ${-radius}${limb}${terminator}Z`;
}
