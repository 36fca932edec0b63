export const radii = Object.freeze({
  badge: 6,
  chip: 10,
  control: 12,
  sheet: 20,
});

export const sizes = Object.freeze({
  touchTarget: 44,
  rail: 88,
  panel: 316,
  icon: 20,
  smallIcon: 16,
  iconStroke: 1.8,
  /** Below this window width the panel overlays the Viewer. */
  compactWidth: 900,
  /** Below this window width, screens use a single column. */
  narrowWidth: 640,
});

export const shadows = Object.freeze({
  floating: '0 6px 20px rgba(2, 21, 38, 0.16)',
  page: '0 2px 10px rgba(2, 21, 38, 0.14)',
});

export const MOTION_DURATION_MS = 200;
