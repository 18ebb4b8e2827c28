export const metrics = {
  spacing: { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radii: { sm: 6, md: 10, lg: 16, xl: 24, capsule: 999 },
  borderWidth: 1,
  iconStrokeWidth: 1.75,
  sizes: { touchTarget: 48, header: 56, listBottomPadding: 120 },
  shadows: {
    card: '0 1px 2px rgba(56, 40, 16, 0.06)',
    player: '0 2px 6px rgba(56, 40, 16, 0.1)',
    floating: '0 8px 24px rgba(56, 40, 16, 0.14)',
  },
  states: {
    pressed: { transform: [{ scale: 0.97 }] },
    disabled: { opacity: 0.4 },
  },
};

export type SpacingToken = keyof typeof metrics.spacing;
