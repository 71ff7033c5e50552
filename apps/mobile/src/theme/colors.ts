export const colors = {
  background: '#070A18',
  backgroundMiddle: '#0C1129',
  backgroundEnd: '#151A3A',
  surface: '#161B36',
  veiledSurface: '#10152D',
  inputSurface: '#1F2547',
  selectedSurface: '#2C3354',
  tabBar: '#0A0E20',
  textPrimary: '#ECEDF5',
  textSecondary: '#A3A9C7',
  accent: '#E9D8A6',
  onAccent: '#14172B',
  danger: '#FF8A8A',
  separator: 'rgba(255, 255, 255, 0.07)',
  outline: 'rgba(255, 255, 255, 0.2)',
  selection: 'rgba(233, 216, 166, 0.45)',
  touchBarrier: 'rgba(22, 27, 54, 0.01)',
  moonLit: '#F1ECDC',
  moonShadow: '#121731',
  halo: '#AEB4E8',
} as const;

export type ColorName = keyof typeof colors;
