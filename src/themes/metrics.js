export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { sm: 8, md: 12, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, primaryButton: 56 };
