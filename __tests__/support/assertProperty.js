import fc from 'fast-check';

/** Takes the arguments of fc.property. The fixed seed gives every run the same cases. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 200 });
}
