// The launch parameters that states share, named after their entitlement and sample.
export const FREE_FIVE_BOXES = { sample: 'free' } as const;
export const PRO_EMPTY = { entitlement: 'lifetime' } as const;
export const PRO_FIVE_BOXES = { ...PRO_EMPTY, sample: 'free' } as const;
export const PRO_HOME = { ...PRO_EMPTY, sample: 'home' } as const;
export const PRO_LONGEST = { ...PRO_EMPTY, sample: 'longest' } as const;
