export const LOGO_GEOMETRY = {
  viewBox: '0 0 64 64',
  bubblePath: 'M32 2a30 30 0 1 1 0 60H6a4 4 0 0 1-4-4V32A30 30 0 0 1 32 2z',
  letterPath: 'M42 21.5A14.5 14.5 0 1 0 46.5 33H34',
  letterStrokeWidth: 6.5,
};
