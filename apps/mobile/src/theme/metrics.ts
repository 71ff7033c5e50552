export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  extraLarge: 24,
  huge: 40,
} as const;

export const radii = { input: 12, card: 16, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, row: 52, header: 56 } as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

export const durationsMs = { fade: 250, observe: 600, submit: 1200, launch: 1600 } as const;
